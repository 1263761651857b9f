import { findForecastLow, findSpotCaution } from '../../src/domain/spotCaution';
import { HOUR_MS } from '../../src/domain/taiwanTime';
import {
  NOW,
  createHours,
  createPeriods,
  createSnapshot,
} from '../support/snapshots';
import {
  createCoastalSnapshot,
  createMarineSteps,
  createSpotDraft,
} from '../support/spots';

const FARM = createSpotDraft({
  type: 'land',
  speciesIds: ['milkfish', 'hard_clam'],
});
const ROUGH_NOW = createCoastalSnapshot({
  marineHourly: createMarineSteps({ 0: { waveM: 2.5 } }),
});

/** `hourIndex` counts from 09:00 today. */
function createColdSnapshot(hourIndex, tempC) {
  const hourly = createHours();
  hourly[hourIndex].tempC = tempC;
  return createSnapshot({ hourly });
}

describe('findForecastLow', () => {
  it('assigns the hours after midnight to the night before', () => {
    expect(findForecastLow(createColdSnapshot(19, 12), NOW)).toEqual({
      tempC: 12,
      date: '2027-07-14',
      isAtNight: true,
    });
  });

  it('says today for the rest of a night that began yesterday', () => {
    expect(
      findForecastLow(createColdSnapshot(19, 12), NOW + 17 * HOUR_MS),
    ).toEqual({ tempC: 12, date: '2027-07-15', isAtNight: false });
  });

  it('looks beyond the hourly forecast', () => {
    const periods = createPeriods();
    periods[1].minTempC = 9;

    expect(findForecastLow(createSnapshot({ periods }), NOW)).toEqual({
      tempC: 9,
      date: '2027-07-18',
      isAtNight: true,
    });
  });

  it('ignores an hour that has passed', () => {
    expect(
      findForecastLow(createColdSnapshot(0, 12), NOW + HOUR_MS).tempC,
    ).toBe(24);
  });

  it('is null when every temperature is missing', () => {
    const snapshot = createSnapshot({
      hourly: createHours({ tempC: null }),
      periods: [],
    });

    expect(findForecastLow(snapshot, NOW)).toBeNull();
  });
});

describe('findSpotCaution', () => {
  it('names only the species whose range the air falls below', () => {
    const { species } = findSpotCaution(FARM, createColdSnapshot(19, 19), NOW);

    expect(species.map(({ id }) => id)).toEqual(['milkfish']);
  });

  it('gives no cold snap at the lower bound', () => {
    expect(findSpotCaution(FARM, createColdSnapshot(19, 20), NOW)).toBeNull();
  });

  it('gives no cold snap to a sea farm', () => {
    expect(
      findSpotCaution(
        { ...FARM, type: 'sea' },
        createColdSnapshot(19, 10),
        NOW,
      ),
    ).toBeNull();
  });

  it('gives rough sea to a port', () => {
    expect(
      findSpotCaution(createSpotDraft({ type: 'port' }), ROUGH_NOW, NOW).kind,
    ).toBe('roughSea');
  });

  it('gives no rough sea to a land farm', () => {
    expect(findSpotCaution(FARM, ROUGH_NOW, NOW)).toBeNull();
  });

  it('ignores rough sea that has passed', () => {
    expect(
      findSpotCaution(createSpotDraft(), ROUGH_NOW, NOW + 3 * HOUR_MS),
    ).toBeNull();
  });
});
