import { addDays } from '../../src/domain/taiwanTime';
import { createFakeServices } from './fakeServices';
import { DAAN_CODE, loadOnboardedStores, renderApp } from './renderApp';

/** A whole-day stop in Da'an on the day after `NOW`. */
export function createStop(values = {}) {
  return {
    id: 'stop',
    name: 'Forest Park',
    lat: 25.03,
    lon: 121.536,
    townshipCode: DAAN_CODE,
    date: '2027-07-15',
    time: null,
    activity: 'other',
    ...values,
  };
}

/** Each in a grid cell of its own. */
export function createStops(stopCount) {
  return Array.from({ length: stopCount }, (_, index) =>
    createStop({
      id: `stop-${index + 1}`,
      name: `Stop ${index + 1}`,
      lat: 24 + index / 100,
    }),
  );
}

export function createDraft(values = {}) {
  return {
    title: 'Summer trip',
    startDate: '2027-07-15',
    endDate: '2027-07-17',
    activity: 'other',
    stops: [],
    ...values,
  };
}

/** Saves a trip around `stops` and opens its detail screen. */
export async function openTrip(stops, services = createFakeServices()) {
  const stores = await loadOnboardedStores(services);
  const startDate = stops[0]?.date ?? '2027-07-15';
  const tripId = await stores.trips.saveTrip(
    createDraft({ startDate, endDate: addDays(startDate, 2), stops }),
  );
  await renderApp(stores, 'TripDetail', { tripId });
  return { services, stores, tripId };
}
