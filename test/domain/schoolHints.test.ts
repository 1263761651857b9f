import {
  getSchoolAdvice,
  getSchoolHints,
  selectClothing,
} from '../../src/domain/schoolHints';
import { NOW, createHours, createSnapshot } from '../support/snapshots';

const TODAY_PICK_UP = Date.parse('2027-07-14T16:00:00+08:00');
const TOMORROW_DROP_OFF = Date.parse('2027-07-15T07:00:00+08:00');

function createSnapshotWithHour(time: number, values: object) {
  return createSnapshot({
    hourly: createHours().map((hour) =>
      Date.parse(hour.time) === time ? { ...hour, ...values } : hour,
    ),
  });
}

function getCurrentHint(values: object, now = NOW) {
  return getSchoolHints(createSnapshot(values), now)[0];
}

describe('selectClothing', () => {
  it.each([
    [14, 'warmJacket'],
    [14.6, 'lightJacket'],
    [15, 'lightJacket'],
    [22, 'lightJacket'],
    [23, 'shortSleeves'],
  ])('at %d °C suggests %s', (tempC, expected) => {
    expect(selectClothing(tempC)).toBe(expected);
  });
});

describe('getSchoolHints', () => {
  it('covers now and the next 16:00 and 07:00 in Taiwan, in order', () => {
    expect(getSchoolHints(createSnapshot(), NOW)).toMatchObject([
      { occasion: 'now', time: NOW },
      { occasion: 'pickUp', time: TODAY_PICK_UP },
      { occasion: 'dropOff', time: TOMORROW_DROP_OFF },
    ]);
  });

  it.each([
    [39, false],
    [40, true],
    [null, null],
  ])('at a rain chance of %s needs an umbrella: %s', (rainChance, expected) => {
    expect(getCurrentHint({ rainChance }).needsUmbrella).toBe(expected);
  });

  it('needs an umbrella while it rains, whatever the forecast', () => {
    const hint = getCurrentHint({ rainMm: 2, rainChance: 10 });

    expect(hint.needsUmbrella).toBe(true);
  });

  it('suggests no jacket for a missing temperature', () => {
    expect(getCurrentHint({ tempC: null }).clothing).toBeNull();
  });

  it('uses the forecast for now when the snapshot is five hours old', () => {
    const now = Date.parse('2027-07-14T14:35:00+08:00');

    expect(getCurrentHint({ tempC: 12 }, now)).toMatchObject({
      tempC: 26,
      isForecast: true,
    });
  });
});

describe('getSchoolAdvice', () => {
  it('dresses for the coldest time of the school day', () => {
    const snapshot = createSnapshotWithHour(TODAY_PICK_UP, { tempC: 17 });

    expect(getSchoolAdvice(snapshot, NOW).coldest).toMatchObject({
      occasion: 'pickUp',
      clothing: 'lightJacket',
    });
  });

  it('leaves tomorrow’s rain out of today’s advice', () => {
    const snapshot = createSnapshotWithHour(TOMORROW_DROP_OFF, {
      rainChance: 90,
    });

    const { wettest } = getSchoolAdvice(snapshot, NOW);

    expect(wettest.needsUmbrella).toBe(false);
  });

  it('advises on tomorrow morning once school is out', () => {
    const snapshot = createSnapshotWithHour(TOMORROW_DROP_OFF, {
      rainChance: 90,
    });
    const now = Date.parse('2027-07-14T20:00:00+08:00');

    const { wettest } = getSchoolAdvice(snapshot, now);

    expect(wettest).toMatchObject({ occasion: 'dropOff', rainChance: 90 });
  });

  it('has no advice once the cached forecast has run out', () => {
    const now = Date.parse('2027-07-25T09:00:00+08:00');

    expect(getSchoolAdvice(createSnapshot(), now)).toEqual({
      coldest: null,
      wettest: null,
    });
  });
});
