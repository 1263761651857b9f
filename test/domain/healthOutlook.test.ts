import {
  buildHealthOutlook,
  listUpcomingRisks,
  selectAdviceRisk,
  sortOutlook,
} from '../../src/domain/healthOutlook';
import {
  DEFAULT_HEALTH_PREFERENCES,
  type HealthConcern,
} from '../../src/domain/healthProfile';

const MORNING = Date.parse('2027-07-01T08:00:00+08:00');
const EVENING = Date.parse('2027-07-01T19:00:00+08:00');

function buildWeather(current = {}, days = []) {
  return {
    fetchedAt: '2027-07-01T07:50:00+08:00',
    tempC: 24,
    feelsLikeC: 25,
    uv: 1,
    aqi: 30,
    daily: ['2027-07-01', '2027-07-02', '2027-07-03'].map((date, index) => ({
      date,
      minTempC: 22,
      maxTempC: 26,
      maxFeelsLikeC: 28,
      uv: 2,
      aqi: 40,
      ...days[index],
    })),
    ...current,
  };
}

function getOutlook(concern: HealthConcern, weather, now = MORNING) {
  return buildHealthOutlook(
    weather,
    { concerns: [concern], ageGroup: 'adult' },
    now,
  )[0]!;
}

function listRisks(weather, now = MORNING) {
  return listUpcomingRisks(
    buildHealthOutlook(weather, DEFAULT_HEALTH_PREFERENCES, now),
    now,
  ).map(({ concern, period }) => `${concern} ${period}`);
}

describe('buildHealthOutlook', () => {
  it('lists only the chosen concerns, in a fixed order', () => {
    const outlook = buildHealthOutlook(
      buildWeather(),
      { concerns: ['air', 'heat'], ageGroup: 'adult' },
      MORNING,
    );

    expect(outlook.map(({ concern }) => concern)).toEqual(['heat', 'air']);
  });

  it.each([
    ['heat', 25, 28],
    ['cold', 24, 22],
    ['uv', 1, 2],
    ['air', 30, 40],
    ['swing', 4, 4],
  ] as const)(
    'reads %s as %d now and %d tomorrow',
    (concern, currentValue, tomorrowValue) => {
      const { current, days } = getOutlook(concern, buildWeather());

      expect([current?.value, days[1]?.risk?.value]).toEqual([
        currentValue,
        tomorrowValue,
      ]);
    },
  );

  it('gives no cold risk for a missing temperature', () => {
    expect(
      getOutlook('cold', buildWeather({ tempC: null })).current,
    ).toBeNull();
  });

  it('gives no swing for a day without a minimum', () => {
    const weather = buildWeather({}, [{ minTempC: null }]);

    expect(getOutlook('swing', weather).current).toBeNull();
  });

  it('does not rate a day without a forecast by the current value', () => {
    const weather = buildWeather({ uv: 0 }, [{ uv: null }]);

    expect(getOutlook('uv', weather).days[0]?.risk).toBeNull();
  });

  it('computes the swing from the rounded minimum and maximum', () => {
    const weather = buildWeather({}, [{ minTempC: 18.4, maxTempC: 25.5 }]);

    expect(getOutlook('swing', weather).current).toEqual({
      value: 8,
      level: 'high',
    });
  });

  it('raises today to an observation that is hotter than the forecast', () => {
    const { days } = getOutlook('heat', buildWeather({ feelsLikeC: 36 }));

    expect(days[0]?.risk).toEqual({ value: 36, level: 'high' });
  });

  it('lowers today to an observation that is colder than the forecast', () => {
    const { days } = getOutlook('cold', buildWeather({ tempC: 9 }));

    expect(days[0]?.risk).toEqual({ value: 9, level: 'high' });
  });

  it("starts at today's Taiwan date when the snapshot is from yesterday", () => {
    const now = Date.parse('2027-07-01T16:30:00Z');

    expect(
      getOutlook('heat', buildWeather({ feelsLikeC: 36 }), now).days,
    ).toEqual([
      { date: '2027-07-02', risk: { value: 28, level: 'low' } },
      { date: '2027-07-03', risk: { value: 28, level: 'low' } },
      { date: '2027-07-04', risk: null },
    ]);
  });
});

describe('listUpcomingRisks', () => {
  it('is empty when every risk is low', () => {
    expect(listRisks(buildWeather())).toEqual([]);
  });

  it('puts a high risk tomorrow before a moderate risk now', () => {
    const weather = buildWeather({ aqi: 70 }, [{}, { uv: 9 }]);

    expect(listRisks(weather)).toEqual(['uv tomorrow', 'air now']);
  });

  it('lists a concern once, at the first period with its worst level', () => {
    const weather = buildWeather({ uv: 4 }, [{ uv: 9 }, { uv: 11 }]);

    expect(listRisks(weather)).toEqual(['uv today']);
  });

  it("omits today's UV peak in the evening", () => {
    expect(listRisks(buildWeather({}, [{ uv: 9 }]), EVENING)).toEqual([]);
  });

  it("keeps today's cold in the evening", () => {
    const weather = buildWeather({ tempC: 12 }, [
      { minTempC: 9, maxTempC: 12 },
    ]);

    expect(listRisks(weather, EVENING)).toEqual(['cold today']);
  });
});

describe('selectAdviceRisk', () => {
  it("addresses today's high UV while the morning is still low", () => {
    const outlook = getOutlook('uv', buildWeather({}, [{ uv: 9 }]));

    expect(selectAdviceRisk(outlook, MORNING)).toMatchObject({
      level: 'high',
      period: 'today',
    });
  });

  it('addresses the current UV in the evening', () => {
    const outlook = getOutlook('uv', buildWeather({}, [{ uv: 9 }, { uv: 9 }]));

    expect(selectAdviceRisk(outlook, EVENING)).toMatchObject({
      level: 'low',
      period: 'now',
    });
  });

  it('gives no advice without a value', () => {
    const outlook = getOutlook(
      'air',
      buildWeather({ aqi: null }, [{ aqi: null }]),
    );

    expect(selectAdviceRisk(outlook, MORNING)).toBeNull();
  });
});

describe('sortOutlook', () => {
  it('puts the highest risk first and missing data last', () => {
    const weather = buildWeather({ aqi: 120, feelsLikeC: null }, [
      { maxFeelsLikeC: null, uv: 5 },
    ]);
    const outlook = buildHealthOutlook(
      weather,
      DEFAULT_HEALTH_PREFERENCES,
      MORNING,
    );

    expect(sortOutlook(outlook, MORNING).map(({ concern }) => concern)).toEqual(
      ['air', 'uv', 'cold', 'swing', 'heat'],
    );
  });
});
