import type { SunPhase } from '../domain/astronomy';
import type { Condition } from '../domain/weather';

export const SKY_TEXT_COLOR = '#FFFFFF';

export interface SkyPalette {
  /** White text has a contrast of at least 4.5 on `top` and `middle`. */
  top: string;
  middle: string;
  horizon: string;
  farRidge: string;
  nearRidge: string;
}

export const SKY_PALETTES = {
  dawn: {
    top: '#2B4482',
    middle: '#7C649A',
    horizon: '#F7C59A',
    farRidge: '#9488AA',
    nearRidge: '#5E7F78',
  },
  day: {
    top: '#1F5FA8',
    middle: '#3378BE',
    horizon: '#CFE2EE',
    farRidge: '#93B4C6',
    nearRidge: '#6F9A85',
  },
  dusk: {
    top: '#272C66',
    middle: '#93527B',
    horizon: '#F5A96B',
    farRidge: '#8A6384',
    nearRidge: '#4B4A63',
  },
  night: {
    top: '#0B1230',
    middle: '#1C2557',
    horizon: '#3D3870',
    farRidge: '#2A305E',
    nearRidge: '#1B2340',
  },
  overcast: {
    top: '#465B72',
    middle: '#5F758B',
    horizon: '#CCD4D9',
    farRidge: '#9AAAB5',
    nearRidge: '#728F84',
  },
  rain: {
    top: '#2C3D50',
    middle: '#4A6075',
    horizon: '#A3B3BE',
    farRidge: '#7B909F',
    nearRidge: '#55766E',
  },
  cloudyNight: {
    top: '#12171F',
    middle: '#242D3C',
    horizon: '#404A5C',
    farRidge: '#2F3849',
    nearRidge: '#1F2733',
  },
  outdated: {
    top: '#4C5055',
    middle: '#6B6F74',
    horizon: '#C2C3C4',
    farRidge: '#A0A2A5',
    nearRidge: '#85888B',
  },
} satisfies Record<string, SkyPalette>;

export type Sky = keyof typeof SKY_PALETTES;

const SKY_COVER: Record<Condition, 'open' | 'overcast' | 'rain'> = {
  clear: 'open',
  mostly_clear: 'open',
  partly_cloudy: 'open',
  cloudy: 'open',
  overcast: 'overcast',
  fog: 'overcast',
  snow: 'overcast',
  afternoon_showers: 'overcast',
  afternoon_thunderstorm: 'overcast',
  showers: 'rain',
  rain: 'rain',
  thunderstorm: 'rain',
  sleet: 'rain',
};

export function isRaining(condition: Condition | null): boolean {
  return condition !== null && SKY_COVER[condition] === 'rain';
}

export function selectSky(
  condition: Condition | null,
  sunPhase: SunPhase,
): Sky {
  const cover = condition ? SKY_COVER[condition] : 'open';
  if (cover === 'open') {
    return sunPhase;
  }
  return sunPhase === 'night' ? 'cloudyNight' : cover;
}
