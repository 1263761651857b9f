import {
  COASTAL_CATEGORIES,
  type ForecastPointCategory,
} from './forecastPoint';
import { truncateName } from './nameSchema';
import type { Place, PlaceKind } from './placeIndex';
import { addDays, getTaiwanDate } from './taiwanTime';
import {
  TRIP_LIMITS,
  type Activity,
  type TripDraft,
  type TripStop,
} from './trip';
import { clampToTrip } from './tripSchedule';

/** The forecast points that the place picker offers first for each activity. */
export const ACTIVITY_CATEGORIES: Record<
  Activity,
  readonly ForecastPointCategory[]
> = {
  mountain: ['mountain', 'forest', 'national_park'],
  water: [...COASTAL_CATEGORIES].reverse(),
  stargazing: ['stargazing', 'mountain'],
  festival: ['scenic_area'],
  event: ['scenic_area'],
  other: ['scenic_area'],
};

const PLACE_ACTIVITIES: Partial<Record<PlaceKind, Activity>> = {
  mountain: 'mountain',
  forest: 'mountain',
  beach: 'water',
  port: 'water',
  sea_fishing: 'water',
  stargazing: 'stargazing',
  township: 'other',
  school: 'other',
};

/** A day trip tomorrow. */
export function createTripDraft(now: number): TripDraft {
  const date = addDays(getTaiwanDate(now), 1);
  return {
    title: '',
    startDate: date,
    endDate: date,
    activity: 'mountain',
    stops: [],
  };
}

export function getStopPlace({
  name,
  lat,
  lon,
  townshipCode,
}: Place): Pick<TripStop, 'name' | 'lat' | 'lon' | 'townshipCode'> {
  return {
    name: truncateName(name, TRIP_LIMITS.maxStopNameLength),
    lat,
    lon,
    townshipCode,
  };
}

function suggestActivity(kind: PlaceKind, tripActivity: Activity): Activity {
  // Stars and festivals can be anywhere, but a town on a hiking trip is not a summit.
  const dependsOnPlace = ['mountain', 'water', 'other'].includes(tripActivity);
  return dependsOnPlace
    ? (PLACE_ACTIVITIES[kind] ?? tripActivity)
    : tripActivity;
}

/** The next stop of `draft`: on the day of the last one, and with no time. */
export function createStop(
  id: string,
  place: Place,
  draft: TripDraft,
): TripStop {
  return {
    id,
    ...getStopPlace(place),
    date: clampToTrip(draft.stops.at(-1)?.date ?? draft.startDate, draft),
    time: null,
    activity: suggestActivity(place.kind, draft.activity),
  };
}
