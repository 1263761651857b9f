import { z } from 'zod';
import { createNameSchema } from './nameSchema';
import { countDaysBetween } from './taiwanTime';

export const TRIP_LIMITS = {
  maxTripCount: 20,
  maxStopCount: 30,
  maxDayCount: 30,
  maxTitleLength: 40,
  maxStopNameLength: 80,
} as const;

export const ACTIVITIES = [
  'mountain',
  'water',
  'stargazing',
  'festival',
  'event',
  'other',
] as const;

export type Activity = (typeof ACTIVITIES)[number];

/** The message of each issue that a user can cause; the editor translates it. */
export const TRIP_ERROR_CODES = [
  'titleRequired',
  'titleTooLong',
  'endBeforeStart',
  'tripTooLong',
  'stopNameRequired',
  'stopNameTooLong',
  'stopOutsideTrip',
] as const;

type TripErrorCode = (typeof TRIP_ERROR_CODES)[number];

/** Both dates are inclusive. */
export interface TripDates {
  startDate: string;
  endDate: string;
}

export function countTripDays({ startDate, endDate }: TripDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function isWithinTrip(date: string, dates: TripDates): boolean {
  return date >= dates.startDate && date <= dates.endDate;
}

const stopSchema = z.object({
  id: z.string(),
  name: createNameSchema<TripErrorCode>(
    TRIP_LIMITS.maxStopNameLength,
    'stopNameRequired',
    'stopNameTooLong',
  ),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  townshipCode: z.string(),
  date: z.iso.date(),
  /** HH:mm, or null for the whole day. */
  time: z.iso.time({ precision: -1 }).nullable(),
  activity: z.enum(ACTIVITIES),
});

/** Every rule of a trip, for the editor and the store. */
export const tripDraftSchema = z
  .object({
    title: createNameSchema<TripErrorCode>(
      TRIP_LIMITS.maxTitleLength,
      'titleRequired',
      'titleTooLong',
    ),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    activity: z.enum(ACTIVITIES),
    stops: z.array(stopSchema).max(TRIP_LIMITS.maxStopCount),
  })
  .superRefine((draft, context) => {
    const addIssue = (message: TripErrorCode, path: PropertyKey[]): void =>
      context.addIssue({ code: 'custom', message, path });
    const dayCount = countTripDays(draft);
    if (dayCount < 1) {
      addIssue('endBeforeStart', ['endDate']);
      return;
    }
    if (dayCount > TRIP_LIMITS.maxDayCount) {
      addIssue('tripTooLong', ['endDate']);
    }
    draft.stops.forEach((stop, index) => {
      if (!isWithinTrip(stop.date, draft)) {
        addIssue('stopOutsideTrip', ['stops', index, 'date']);
      }
    });
  });

export type TripStop = z.infer<typeof stopSchema>;
export type TripDraft = z.infer<typeof tripDraftSchema>;

/** Its stops are in the order of `sortStops`. */
export interface Trip extends TripDraft {
  id: string;
  createdAt: number;
}
