export function useStationsTileLine(): string {
  return '';
}
