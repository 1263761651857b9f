import {
  findDay,
  findStepAt,
  getStepsFrom,
  getUpcomingDays,
  isSnapshotStale,
} from '../../src/domain/weather';
import { NOW, createDays, createSnapshot } from '../support/snapshots';

const toIso = (time) => `2027-07-14T${time}:00+08:00`;
const toTime = (time) => Date.parse(toIso(time));
const STEPS = ['10:00', '11:00', '12:00', '15:00'].map((time) => ({
  time: toIso(time),
}));

it('starts the steps at the current hour', () => {
  expect(getStepsFrom(STEPS, toTime('11:59'))).toEqual(STEPS.slice(1));
});

it('finds the three-hour step that contains a time', () => {
  expect(findStepAt(STEPS, toTime('14:30'))).toEqual({ time: toIso('12:00') });
});

it.each(['09:59', '18:00'])(
  'finds no step at %s, outside the forecast',
  (time) => {
    expect(findStepAt(STEPS, toTime(time))).toBeNull();
  },
);

it.each([
  ['15:35', false],
  ['15:36', true],
])('at %s, says that a snapshot of 09:35 is stale: %s', (time, expected) => {
  expect(isSnapshotStale(createSnapshot(), toTime(time))).toBe(expected);
});

describe('an observation beyond the forecast of 24 to 29 °C', () => {
  it("raises today's high, and no other", () => {
    const days = getUpcomingDays(createSnapshot({ tempC: 31 }), NOW);

    expect(days.slice(0, 2).map((day) => day.maxTempC)).toEqual([31, 29]);
  });

  it("lowers today's low", () => {
    const day = findDay(createSnapshot({ tempC: 22 }), '2027-07-14');

    expect(day.minTempC).toBe(22);
  });

  it('does not replace a missing forecast', () => {
    const daily = createDays({ maxTempC: null });

    const day = findDay(createSnapshot({ tempC: 31, daily }), '2027-07-14');

    expect(day.maxTempC).toBeNull();
  });
});
