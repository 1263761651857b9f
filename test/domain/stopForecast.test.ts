import fc from 'fast-check';
import { getStopForecast, getStopSea } from '../../src/domain/stopForecast';
import { addDays } from '../../src/domain/taiwanTime';
import { NOW, createDays, createSnapshot } from '../support/snapshots';
import { createMarineSteps } from '../support/spots';
import { createStop } from '../support/trips';

const SNAPSHOT = createSnapshot();

function createHour(time, tempC) {
  return { ...SNAPSHOT.hourly[0], time: `${time}:00+08:00`, tempC };
}

function createMarineStep(time, values) {
  return {
    time: `${time}:00+08:00`,
    waveM: 1,
    wavePeriodS: 6,
    windKph: 30,
    cloudCoverPercent: 40,
    ...values,
  };
}

function getForecast(stopValues, snapshot = SNAPSHOT) {
  return getStopForecast(createStop(stopValues), snapshot, NOW);
}

describe('getStopForecast', () => {
  it("gives a stop without a time its day's range", () => {
    expect(getForecast({})).toMatchObject({
      span: { kind: 'day' },
      minTempC: 24,
      maxTempC: 29,
    });
  });

  it.each([
    ['20:59', 18],
    ['21:00', 21],
    ['23:59', 21],
  ])('gives a stop at %s the step that contains it', (time, expectedTempC) => {
    const hourly = [
      createHour('2027-07-15T18:00', 18),
      createHour('2027-07-15T21:00', 21),
    ];

    expect(getForecast({ time }, createSnapshot({ hourly }))).toMatchObject({
      maxTempC: expectedTempC,
    });
  });

  it('gives a stop after the hourly steps its half day', () => {
    expect(getForecast({ date: '2027-07-19', time: '21:00' }).span).toEqual({
      kind: 'period',
      startTime: '2027-07-19T10:00:00.000Z',
      endTime: '2027-07-19T22:00:00.000Z',
    });
  });

  it("falls back to the day's range when no step covers the time", () => {
    const snapshot = createSnapshot({ hourly: [], periods: [] });

    expect(getForecast({ time: '10:00' }, snapshot).span).toEqual({
      kind: 'day',
    });
  });

  it('gives a stop in progress the current hour', () => {
    expect(getForecast({ date: '2027-07-14', time: '08:50' }).span).toEqual({
      kind: 'hour',
    });
  });

  it.each([
    ['12:00', 9],
    ['21:00', 0],
  ])('at %s has UV %i', (time, expected) => {
    const snapshot = createSnapshot({ daily: createDays({ uv: 9 }) });

    expect(getForecast({ time }, snapshot).uv).toBe(expected);
  });

  it('uses the sea wind where the land wind is missing', () => {
    const snapshot = createSnapshot({
      daily: createDays({ windKph: null }),
      marineHourly: createMarineSteps({ 8: { windKph: 45 } }),
    });

    expect(getForecast({}, snapshot).windKph).toBe(45);
  });

  it('has no forecast for a past stop that an old snapshot covers', () => {
    expect(getForecast({ date: '2027-07-14', time: '07:00' })).toEqual({
      status: 'past',
    });
  });

  it("dates availability by the server's horizon", () => {
    expect(getForecast({ date: '2027-07-21' })).toEqual({
      status: 'beyondHorizon',
      availableDate: '2027-07-15',
    });
  });

  it('assumes 14 days without a snapshot', () => {
    expect(getForecast({ date: '2027-07-28' }, null)).toEqual({
      status: 'beyondHorizon',
      availableDate: '2027-07-15',
    });
  });

  it('caps a longer horizon at 14 days', () => {
    const daily = [{ ...SNAPSHOT.daily[0], date: '2027-07-28' }];
    const snapshot = createSnapshot({ forecastHorizonDays: 16, daily });

    expect(getForecast({ date: '2027-07-28' }, snapshot).status).toBe(
      'beyondHorizon',
    );
  });

  it('is unavailable while the server has no forecast', () => {
    const snapshot = createSnapshot({ forecastHorizonDays: 0, daily: [] });

    expect(getForecast({}, snapshot)).toEqual({ status: 'unavailable' });
  });

  it('names a date after today, and no later than the stop, for any stop beyond the horizon', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 14 }),
        fc.nat(400),
        (forecastHorizonDays, extraDayCount) => {
          const date = addDays(
            '2027-07-14',
            forecastHorizonDays + extraDayCount,
          );
          const snapshot = createSnapshot({ forecastHorizonDays, daily: [] });
          const { availableDate } = getForecast({ date }, snapshot);

          return availableDate > '2027-07-14' && availableDate <= date;
        },
      ),
      { seed: 20270714 },
    );
  });
});

describe('getStopSea', () => {
  const coast = createSnapshot({
    marineHourly: [
      createMarineStep('2027-07-15T09:00', { waveM: 1.2 }),
      createMarineStep('2027-07-15T12:00', { waveM: 2.1 }),
      createMarineStep('2027-07-16T00:00', { waveM: 3 }),
    ],
  });

  it.each([
    ['10:00', 1.2],
    [null, 2.1],
  ])('at time %s has waves of %d m', (time, expected) => {
    expect(
      getStopSea(createStop({ activity: 'water', time }), coast, NOW).waveM,
    ).toBe(expected);
  });

  it('gives no highest wave for a day on which a calm forecast ends', () => {
    const snapshot = createSnapshot({ marineHourly: createMarineSteps() });
    const stop = createStop({ activity: 'water', date: '2027-07-17' });

    expect(getStopSea(stop, snapshot, NOW).waveM).toBeNull();
  });

  it('reports rough sea on a day on which the forecast ends', () => {
    const stop = createStop({ activity: 'water', date: '2027-07-16' });

    expect(getStopSea(stop, coast, NOW).isRough).toBe(true);
  });

  it("leaves out today's rough sea once it has passed", () => {
    const snapshot = createSnapshot({
      marineHourly: createMarineSteps({ 0: { waveM: 3 } }),
    });
    const stop = createStop({ activity: 'water', date: '2027-07-14' });
    const now = Date.parse('2027-07-14T14:00:00+08:00');

    expect(getStopSea(stop, snapshot, now).isRough).toBe(false);
  });

  it('has no waves beyond the marine forecast', () => {
    const stop = createStop({ activity: 'water', date: '2027-07-19' });

    expect(getStopSea(stop, coast, NOW).waveM).toBeNull();
  });

  it('is null for a water stop inland', () => {
    expect(
      getStopSea(createStop({ activity: 'water' }), SNAPSHOT, NOW),
    ).toBeNull();
  });

  it('is null for another activity on the coast', () => {
    expect(getStopSea(createStop(), coast, NOW)).toBeNull();
  });
});
