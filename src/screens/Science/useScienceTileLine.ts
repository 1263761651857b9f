export function useScienceTileLine(): string {
  return '';
}
