/** A saved place that warnings are matched against. */
export type WatchedPlace = { name: string; townshipCode: string } & (
  { source: 'school' | 'spot' } | { source: 'stop'; date: string }
);
