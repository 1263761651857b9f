import {
  HOUR_MS,
  addDays,
  countDaysBetween,
  getTaiwanDate,
  parseTaiwanTime,
} from './taiwanTime';
import {
  countTripDays,
  isWithinTrip,
  type Trip,
  type TripDates,
  type TripStop,
} from './trip';

const TRIP_STATUSES = ['ongoing', 'upcoming', 'past'] as const;
/** How long after its time a stop is still the current one. */
const STOP_DURATION_MS = HOUR_MS;

export type TripStatus = (typeof TRIP_STATUSES)[number];

type StopSchedule = Pick<TripStop, 'date' | 'time'>;

export function getTripStatus(dates: TripDates, now: number): TripStatus {
  const today = getTaiwanDate(now);
  if (today < dates.startDate) {
    return 'upcoming';
  }
  return today <= dates.endDate ? 'ongoing' : 'past';
}

/** Ongoing trips, upcoming ones with the soonest first, then past ones with the latest first. */
export function sortTrips(trips: readonly Trip[], now: number): Trip[] {
  return TRIP_STATUSES.flatMap((status) => {
    const group = trips
      .filter((trip) => getTripStatus(trip, now) === status)
      .sort(
        (first, second) =>
          parseTaiwanTime(first.startDate) -
            parseTaiwanTime(second.startDate) ||
          first.createdAt - second.createdAt,
      );
    return status === 'past' ? group.reverse() : group;
  });
}

/** Epoch milliseconds; the start of the day for a stop without a time. */
export function getStopTime({ date, time }: StopSchedule): number {
  return parseTaiwanTime(date, time ?? undefined);
}

/** By date and time. A day's stops without a time come first, in their given order. */
export function sortStops(stops: readonly TripStop[]): TripStop[] {
  return [...stops].sort(
    (first, second) => getStopTime(first) - getStopTime(second),
  );
}

export function isStopPast(stop: StopSchedule, now: number): boolean {
  return stop.time === null
    ? stop.date < getTaiwanDate(now)
    : now >= getStopTime(stop) + STOP_DURATION_MS;
}

export function findNextStop(trip: Trip, now: number): TripStop | null {
  return trip.stops.find((stop) => !isStopPast(stop, now)) ?? null;
}

/** The day of the trip that is nearest to `date`. */
export function clampToTrip(date: string, dates: TripDates): string {
  if (date < dates.startDate) {
    return dates.startDate;
  }
  return date > dates.endDate ? dates.endDate : date;
}

/**
 * Moves all `stops` by the fewest days that bring them into the trip, as when
 * it is postponed. Null when they span more days than the trip has.
 */
export function shiftStopsIntoTrip(
  stops: readonly TripStop[],
  dates: TripDates,
): TripStop[] | null {
  const offsets = stops.map(({ date }) =>
    countDaysBetween(date, clampToTrip(date, dates)),
  );
  const dayCount = Math.max(0, ...offsets) + Math.min(0, ...offsets);
  const shiftedStops = stops.map((stop) => ({
    ...stop,
    date: addDays(stop.date, dayCount),
  }));
  return shiftedStops.every(({ date }) => isWithinTrip(date, dates))
    ? shiftedStops
    : null;
}

export function listTripDates(dates: TripDates): string[] {
  return Array.from({ length: countTripDays(dates) }, (_, index) =>
    addDays(dates.startDate, index),
  );
}

/** A `startDate` after the current end takes the end along, keeping the trip's length. */
export function changeStartDate(
  dates: TripDates,
  startDate: string,
): TripDates {
  const dayCount = Math.max(1, countTripDays(dates));
  return {
    startDate,
    endDate:
      startDate > dates.endDate
        ? addDays(startDate, dayCount - 1)
        : dates.endDate,
  };
}
