export const WARNING_KINDS = [
  'heavy_rain',
  'typhoon',
  'earthquake',
  'heat',
  'cold',
  'marine',
  'strong_wind',
] as const;

export type WarningKind = (typeof WARNING_KINDS)[number];
