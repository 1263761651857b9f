import { HOUR_MS } from '../../src/domain/taiwanTime';
import { createFakeServices } from './fakeServices';
import { FORECAST_POINTS } from './places';
import { loadOnboardedStores } from './renderApp';
import { createSnapshot, createSource, toIso } from './snapshots';

const FIRST_STEP_TIME = Date.parse('2027-07-14T09:00:00+08:00');

export const ZHONGZHENG_CODE = '10017010';

export function createSpotDraft(values = {}) {
  return {
    name: 'Badouzi',
    type: 'coastal',
    lat: 25.1425,
    lon: 121.7905,
    townshipCode: ZHONGZHENG_CODE,
    speciesIds: [],
    ...values,
  };
}

/** 3-hour steps from 09:00. `valuesByIndex` changes single steps. */
export function createMarineSteps(valuesByIndex = {}) {
  return Array.from({ length: 25 }, (_, index) => ({
    time: toIso(FIRST_STEP_TIME + index * 3 * HOUR_MS),
    waveM: 0.8,
    wavePeriodS: 5,
    windKph: 22,
    cloudCoverPercent: 40,
    ...valuesByIndex[index],
  }));
}

/** `dayAndTime` is in July 2027, such as "14T03:18". */
export function createTide(dayAndTime, type, heightM) {
  return { time: `2027-07-${dayAndTime}:00+08:00`, type, heightM };
}

export function createCoastalSnapshot(values = {}) {
  const buoy = createSource({ name: '龍洞', distanceKm: 14, altitudeM: null });
  const coast = createSource({
    name: '中正區沿海',
    kind: 'coastal_area',
    altitudeM: null,
  });
  return createSnapshot({
    waveM: 0.9,
    seaTempC: 26.4,
    marineHourly: createMarineSteps(),
    tides: [
      createTide('13T21:00', 'low', -0.3),
      createTide('14T03:18', 'high', 0.4),
      createTide('14T09:30', 'low', -0.3),
      createTide('14T15:42', 'high', 0.5),
      createTide('14T21:54', 'low', -0.2),
      createTide('15T04:06', 'high', 0.6),
      createTide('15T10:20', 'low', -0.4),
    ],
    dataSources: {
      ...createSnapshot().dataSources,
      wave: buoy,
      seaTemp: buoy,
      marineForecast: coast,
      tide: { ...coast, name: '基隆市中正區', kind: 'tide_location' },
    },
    ...values,
  });
}

/** Onboarded stores with `drafts` saved. `spotId` is that of the first. */
export async function loadStoresWithSpots(
  drafts,
  { snapshot = createCoastalSnapshot(), warnings = [] } = {},
) {
  const services = createFakeServices();
  services.api.respond('/weather', snapshot);
  services.api.respond('/warnings', warnings);
  services.api.respond('/forecast-points', FORECAST_POINTS);
  const stores = await loadOnboardedStores(services);
  for (const draft of drafts) {
    await stores.spots.saveSpot(draft);
  }
  return { services, stores, spotId: stores.spots.all[0]?.id };
}
