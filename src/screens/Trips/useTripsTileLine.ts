export function useTripsTileLine(): string {
  return '';
}
