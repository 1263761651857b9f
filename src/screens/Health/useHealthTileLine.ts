export function useHealthTileLine(): string {
  return '';
}
