import fc from 'fast-check';
import { DAY_MS, addDays } from '../../src/domain/taiwanTime';
import { isWithinTrip } from '../../src/domain/trip';
import {
  changeStartDate,
  clampToTrip,
  getTripStatus,
  isStopPast,
  listTripDates,
  shiftStopsIntoTrip,
  sortStops,
  sortTrips,
} from '../../src/domain/tripSchedule';
import { NOW } from '../support/snapshots';
import { createStop } from '../support/trips';

const SEED = { seed: 20270714 };
const DATES = { startDate: '2027-07-15', endDate: '2027-07-17' };
const anyDate = fc.nat(3650).map((dayCount) => addDays('2024-01-01', dayCount));
const anyTrip = fc
  .tuple(anyDate, fc.nat(29))
  .map(([startDate, lastOffset]) => ({
    startDate,
    endDate: addDays(startDate, lastOffset),
  }));

describe('getTripStatus', () => {
  it.each([
    ['2027-07-14T23:59:59+08:00', 'upcoming'],
    ['2027-07-15T00:00:00+08:00', 'ongoing'],
    ['2027-07-17T23:59:59+08:00', 'ongoing'],
    ['2027-07-18T00:00:00+08:00', 'past'],
  ])('at %s is %s', (time, expected) => {
    expect(getTripStatus(DATES, Date.parse(time))).toBe(expected);
  });

  it('starts a trip while it is still the day before in UTC-8', () => {
    expect(getTripStatus(DATES, Date.parse('2027-07-14T09:00:00-08:00'))).toBe(
      'ongoing',
    );
  });

  it('changes at the Taiwan midnights around any trip', () => {
    fc.assert(
      fc.property(anyTrip, (trip) => {
        const start = Date.parse(`${trip.startDate}T00:00:00+08:00`);
        const end = Date.parse(`${trip.endDate}T00:00:00+08:00`) + DAY_MS;

        expect(
          [start - 1, start, end - 1, end].map((now) =>
            getTripStatus(trip, now),
          ),
        ).toEqual(['upcoming', 'ongoing', 'ongoing', 'past']);
      }),
      SEED,
    );
  });
});

describe('sortTrips', () => {
  it('lists ongoing, then soonest upcoming, then latest past trips', () => {
    const trips = ['06-01', '08-01', '07-01', '07-14', '07-20'].map((day) => ({
      id: day,
      startDate: `2027-${day}`,
      endDate: `2027-${day}`,
      createdAt: 0,
    }));

    expect(sortTrips(trips, NOW).map(({ id }) => id)).toEqual([
      '07-14',
      '07-20',
      '08-01',
      '07-01',
      '06-01',
    ]);
  });
});

describe('sortStops', () => {
  it('orders by date, with whole-day stops before timed ones', () => {
    const stops = [
      createStop({ id: 'next day', date: '2027-07-16' }),
      createStop({ id: 'evening', time: '21:00' }),
      createStop({ id: 'morning', time: '09:00' }),
      createStop({ id: 'whole day' }),
    ];

    expect(sortStops(stops).map(({ id }) => id)).toEqual([
      'whole day',
      'morning',
      'evening',
      'next day',
    ]);
  });
});

describe('isStopPast at 09:40 on 14 July', () => {
  it.each([
    ['2027-07-13', null, true],
    ['2027-07-14', null, false],
    ['2027-07-14', '08:40', true],
    ['2027-07-14', '08:41', false],
  ])('for %s %s is %s', (date, time, expected) => {
    expect(isStopPast({ date, time }, NOW)).toBe(expected);
  });
});

describe('clampToTrip', () => {
  it('returns a day of the trip for any date', () => {
    fc.assert(
      fc.property(anyTrip, anyDate, (trip, date) =>
        isWithinTrip(clampToTrip(date, trip), trip),
      ),
      SEED,
    );
  });

  it('keeps every day of any trip', () => {
    fc.assert(
      fc.property(anyTrip, (trip) =>
        listTripDates(trip).every((date) => clampToTrip(date, trip) === date),
      ),
      SEED,
    );
  });
});

describe('shiftStopsIntoTrip', () => {
  function shiftDates(dates) {
    const stops = dates.map((date) => createStop({ date }));
    return shiftStopsIntoTrip(stops, DATES)?.map(({ date }) => date) ?? null;
  }

  it('keeps the spacing of stops before the trip', () => {
    expect(shiftDates(['2027-07-08', '2027-07-10'])).toEqual([
      '2027-07-15',
      '2027-07-17',
    ]);
  });

  it('moves stops after the trip back by the fewest days', () => {
    expect(shiftDates(['2027-07-17', '2027-07-18'])).toEqual([
      '2027-07-16',
      '2027-07-17',
    ]);
  });

  it('is null when the stops span more days than the trip', () => {
    expect(shiftDates(['2027-07-15', '2027-07-18'])).toBeNull();
  });
});

describe('listTripDates', () => {
  it('includes a leap day', () => {
    expect(
      listTripDates({ startDate: '2028-02-28', endDate: '2028-03-01' }),
    ).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });
});

describe('changeStartDate', () => {
  it('keeps an end date that is still valid', () => {
    expect(changeStartDate(DATES, '2027-07-16').endDate).toBe('2027-07-17');
  });

  it('keeps the length when the start passes the end', () => {
    expect(changeStartDate(DATES, '2027-07-30').endDate).toBe('2027-08-01');
  });

  it('never leaves the end before the start', () => {
    fc.assert(
      fc.property(
        anyDate,
        anyDate,
        anyDate,
        (startDate, endDate, date) =>
          changeStartDate({ startDate, endDate }, date).endDate >= date,
      ),
      SEED,
    );
  });
});
