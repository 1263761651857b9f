import {
  findStepAt,
  getStepsFrom,
  isSnapshotStale,
} from '../../src/domain/weather';
import { createSnapshot } from '../support/snapshots';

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
