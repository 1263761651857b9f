import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TAIWAN_OFFSET_MS = 8 * HOUR_MS;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = number | string;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/**
 * Taiwan's wall clock at `instant`, for reading fields and formatting only.
 * It is a shifted UTC value, so the device's time zone and DST never apply.
 */
export function getTaiwanWallClock(instant: Instant): Dayjs {
  return dayjs.utc(toEpochMs(instant) + TAIWAN_OFFSET_MS);
}

export function getTaiwanDate(instant: Instant): string {
  return getTaiwanWallClock(instant).format(DATE_FORMAT);
}

/** Epoch milliseconds of a Taiwan `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function parseTaiwanTime(date: string, time = '00:00'): number {
  return Date.parse(`${date}T${time}:00+08:00`);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), 'day');
}
