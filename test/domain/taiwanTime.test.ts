import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getTaiwanDate,
  getTaiwanWallClock,
  parseTaiwanTime,
} from '../../src/domain/taiwanTime';

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

it('starts a new date at midnight in Taiwan', () => {
  expect(getTaiwanDate('2027-01-10T15:59:59Z')).toBe('2027-01-10');
  expect(getTaiwanDate('2027-01-10T16:00:00Z')).toBe('2027-01-11');
});

it('reads a date and time as Taiwan time', () => {
  expect(parseTaiwanTime('2027-03-14', '21:00')).toBe(
    Date.UTC(2027, 2, 14, 13),
  );
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('agrees with the Asia/Taipei zone for any instant', () => {
  const zoneFormat = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Taipei',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instants, (time) => {
      expect(getTaiwanWallClock(time).format('YYYY-MM-DD HH:mm')).toBe(
        zoneFormat.format(time),
      );
    }),
  );
});

it('counts the days that were added to any date', () => {
  fc.assert(
    fc.property(
      instants,
      fc.integer({ min: -400, max: 400 }),
      (time, dayCount) => {
        const date = getTaiwanDate(time);
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      },
    ),
  );
});
