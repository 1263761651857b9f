export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const WIND_UNITS = ['kph', 'mps', 'knots', 'beaufort'] as const;

export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type WindUnit = (typeof WIND_UNITS)[number];

const KPH_PER_MPS = 3.6;
const KPH_PER_KNOT = 1.852;
// Where forces 1 to 17 start, on the extended scale that CWA uses.
const BEAUFORT_MINIMUMS_MPS = [
  0.3, 1.6, 3.4, 5.5, 8, 10.8, 13.9, 17.2, 20.8, 24.5, 28.5, 32.7, 37, 41.5,
  46.2, 51, 56.1,
];

export function convertTemperature(
  tempC: number,
  unit: TemperatureUnit,
): number {
  return unit === 'celsius' ? tempC : tempC * 1.8 + 32;
}

export function convertTemperatureDifference(
  differenceC: number,
  unit: TemperatureUnit,
): number {
  return unit === 'celsius' ? differenceC : differenceC * 1.8;
}

export function convertWindSpeed(windKph: number, unit: WindUnit): number {
  switch (unit) {
    case 'kph':
      return windKph;
    case 'mps':
      return windKph / KPH_PER_MPS;
    case 'knots':
      return windKph / KPH_PER_KNOT;
    case 'beaufort': {
      const windMps = Math.round((windKph / KPH_PER_MPS) * 10) / 10;
      return BEAUFORT_MINIMUMS_MPS.filter((minimum) => windMps >= minimum)
        .length;
    }
  }
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function getCompassPoint(
  bearingDeg: number,
): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % 8] ?? 'n';
}
