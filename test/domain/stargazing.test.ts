import { getCloudCover, getNightSky } from '../../src/domain/stargazing';
import { getTaiwanWallClock } from '../../src/domain/taiwanTime';
import { NOW, createHours, createSnapshot } from '../support/snapshots';
import { createStop } from '../support/trips';

function formatHour(time) {
  return getTaiwanWallClock(time).format('MM-DD HH');
}

describe('getNightSky', () => {
  it.each([
    [null, ['07-15 20', '07-16 03']],
    ['22:00', ['07-15 20', '07-16 03']],
    ['02:00', ['07-14 20', '07-15 03']],
  ])('for 15 July at time %s is dark in the hours %j', (time, expected) => {
    const sky = getNightSky(createStop({ time }));

    expect([sky.darkStartTime, sky.darkEndTime].map(formatHour)).toEqual(
      expected,
    );
  });

  it.each([
    ['2027-07-04', 'down'],
    ['2027-07-11', 'sets'],
    ['2027-07-18', 'up'],
    ['2027-07-26', 'rises'],
  ])('on %s the moon visibility is %s', (date, expected) => {
    expect(getNightSky(createStop({ date })).moonVisibility.kind).toBe(
      expected,
    );
  });
});

describe('getCloudCover', () => {
  it("estimates a class from the evening's condition inland", () => {
    const snapshot = createSnapshot({
      hourly: createHours({ condition: 'clear' }),
    });

    expect(getCloudCover(createStop(), snapshot, NOW)).toEqual({
      kind: 'estimate',
      cloudClass: 'clear',
    });
  });

  it("uses the coastal forecast's percentage, 0 included", () => {
    const marineHourly = [
      { time: '2027-07-15T21:00:00+08:00', cloudCoverPercent: 0 },
    ];

    expect(
      getCloudCover(createStop(), createSnapshot({ marineHourly }), NOW),
    ).toEqual({ kind: 'forecast', percent: 0 });
  });

  it('is null without a condition', () => {
    const snapshot = createSnapshot({
      hourly: createHours({ condition: null }),
    });

    expect(getCloudCover(createStop(), snapshot, NOW)).toBeNull();
  });
});

describe('a stop that is reached in daylight', () => {
  const stop = createStop({ activity: 'stargazing', time: '10:00' });

  it('gets the coming night', () => {
    expect(formatHour(getNightSky(stop).darkStartTime)).toBe('07-15 20');
  });

  it("gets that night's cloud cover", () => {
    const hourly = createHours({ condition: 'clear' });
    hourly[36].condition = 'overcast';

    expect(getCloudCover(stop, createSnapshot({ hourly }), NOW)).toEqual({
      kind: 'estimate',
      cloudClass: 'overcast',
    });
  });
});
