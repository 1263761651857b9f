import { findTownshipAt } from '../../src/domain/townshipLocator';
import type { Activity, TripDraft, TripStop } from '../../src/domain/trip';
import { getRelativeDate } from './trips';

const PLACES = {
  合歡山主峰: [24.1426, 121.2712],
  鳶峰: [24.118, 121.2372],
  日月潭: [23.859, 120.916],
  外澳: [24.879, 121.843],
  郡大山: [23.577, 120.962],
  九份: [25.1097, 121.845],
} as const;

type PlaceName = keyof typeof PLACES;

function createStop(
  name: PlaceName,
  activity: Activity,
  daysAhead: number,
  time: string | null = null,
): TripStop {
  const [lat, lon] = PLACES[name];
  return {
    id: `${name}/${daysAhead}/${time}`,
    name,
    lat,
    lon,
    townshipCode: findTownshipAt({ lat, lon })?.code ?? '',
    date: getRelativeDate(daysAhead),
    time,
    activity,
  };
}

export function createDraft(title: string, stops: TripStop[]): TripDraft {
  return {
    title,
    startDate: stops[0]?.date ?? getRelativeDate(1),
    endDate: stops.at(-1)?.date ?? getRelativeDate(1),
    activity: stops[0]?.activity ?? 'other',
    stops,
  };
}

export const WEEKEND = createDraft('合歡山週末行', [
  createStop('合歡山主峰', 'mountain', 1, '10:00'),
  createStop('鳶峰', 'stargazing', 1, '21:30'),
  createStop('日月潭', 'water', 2, '14:00'),
]);
export const EVERY_STATE = createDraft('Around the island', [
  createStop('九份', 'festival', -1, '18:00'),
  createStop('外澳', 'water', 0),
  createStop('郡大山', 'mountain', 2),
  createStop('合歡山主峰', 'mountain', 5, '07:00'),
  createStop('鳶峰', 'stargazing', 12, '22:00'),
]);
export const DAY_TRIP = createDraft('外澳衝浪', [
  createStop('外澳', 'water', 1, '09:00'),
]);
export const PAST_TRIP = createDraft('九份老街', [
  createStop('九份', 'other', -20),
]);
export const LONGEST_TRIP = createDraft(
  'Thirty stops from the summits to the sea',
  Array.from({ length: 30 }, (_, index) => {
    const { name, activity } = [...WEEKEND.stops, ...EVERY_STATE.stops][
      index % 6
    ] as TripStop;
    const time = `${10 + (index % 5) * 2}:00`;
    return createStop(
      name as PlaceName,
      activity,
      1 + Math.floor(index / 5),
      time,
    );
  }),
);
