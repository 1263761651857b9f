import type { LevelColor } from '../domain/indexLevels';

export type ServiceName =
  'health' | 'travel' | 'fisheries' | 'campus' | 'science' | 'stations';

export type Tone =
  'low' | 'moderate' | 'high' | 'advisory' | 'warning' | 'neutral';

export interface Colors {
  background: string;
  card: string;
  /** A strip or field inside a card. */
  inset: string;
  text: string;
  secondaryText: string;
  divider: string;
  /** The hue of the current service. */
  accent: string;
  onAccent: string;
  rain: string;
  wind: string;
  services: Record<ServiceName, string>;
  /** Each pair has a contrast of at least 4.5, as has `text` on a card. */
  tones: Record<Tone, { text: string; background: string }>;
  /** For markers beside a number and a word, never for text. */
  levels: Record<LevelColor, string>;
}

export const LIGHT_PALETTE: Colors = {
  background: '#F6F1E7',
  card: '#FFFDF9',
  inset: '#F4EFE4',
  text: '#22272B',
  secondaryText: '#585C60',
  divider: '#E7E0D2',
  accent: '#1F5FA8',
  onAccent: '#FFFFFF',
  rain: '#2C6CAB',
  wind: '#A85A0C',
  services: {
    health: '#B8432F',
    travel: '#33704F',
    fisheries: '#1B6A8F',
    campus: '#9A5F0B',
    science: '#5750A3',
    stations: '#80563A',
  },
  tones: {
    low: { text: '#2A7040', background: '#E5F0E4' },
    moderate: { text: '#875700', background: '#F6ECD8' },
    high: { text: '#BE3125', background: '#FAE7E3' },
    advisory: { text: '#5F3F00', background: '#FCE9BD' },
    warning: { text: '#FFFFFF', background: '#BE3125' },
    neutral: { text: '#4A4F53', background: '#F1ECE1' },
  },
  levels: {
    green: '#3E9B4F',
    yellow: '#E8BE1B',
    orange: '#EE8418',
    red: '#D7322B',
    purple: '#8E44AD',
    maroon: '#7E0023',
  },
};

export const DARK_PALETTE: Colors = {
  background: '#15181D',
  card: '#22262D',
  inset: '#2D323A',
  text: '#F1EEE8',
  secondaryText: '#A9ADB3',
  divider: '#343941',
  accent: '#8DBDF2',
  onAccent: '#15181D',
  rain: '#86BBEE',
  wind: '#F0AE62',
  services: {
    health: '#F2917F',
    travel: '#84C7A0',
    fisheries: '#7CC2E6',
    campus: '#EDB760',
    science: '#B1ABF2',
    stations: '#D6AC8C',
  },
  tones: {
    low: { text: '#8BD3A0', background: '#253A30' },
    moderate: { text: '#F0C470', background: '#403723' },
    high: { text: '#FF9D90', background: '#472B2C' },
    advisory: { text: '#FBDF9E', background: '#463511' },
    warning: { text: '#FFE9E5', background: '#8C241C' },
    neutral: { text: '#C9CCD1', background: '#2D323A' },
  },
  levels: {
    green: '#57B869',
    yellow: '#F0CB3A',
    orange: '#F59A3B',
    red: '#F0564E',
    purple: '#B57BD4',
    maroon: '#C2476A',
  },
};

/** Appends an alpha channel to a #RRGGBB `color`. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function fillRecord<Key extends string, Value>(
  record: Record<Key, Value>,
  value: Value,
): Record<Key, Value> {
  return Object.fromEntries(
    Object.keys(record).map((key) => [key, value]),
  ) as Record<Key, Value>;
}

/** The palette of outdated data. Advisories and warnings have their own age and keep their colours. */
export function createGreyColors(colors: Colors): Colors {
  const grey = colors.secondaryText;
  const { neutral } = colors.tones;
  return {
    ...colors,
    text: grey,
    accent: grey,
    rain: grey,
    wind: grey,
    tones: { ...colors.tones, low: neutral, moderate: neutral, high: neutral },
    levels: fillRecord(colors.levels, '#9A9DA1'),
  };
}
