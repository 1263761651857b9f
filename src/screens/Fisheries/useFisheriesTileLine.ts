export function useFisheriesTileLine(): string {
  return '';
}
