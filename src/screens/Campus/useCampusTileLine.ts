export function useCampusTileLine(): string {
  return '';
}
