import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
// Phones hold records like these. Never edit the file: add a migration, and a file for the new version.
// Cached server data is not in it, because the app fetches an unreadable entry again.
import RECORDS from './version1Records.json';

const getStoredValue = (name) => RECORDS[`sunisle/records/${name}`].value;

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  for (const [key, record] of Object.entries(RECORDS)) {
    services.storage.items.set(key, JSON.stringify(record));
  }
  stores = await loadStores(services);
});

it.each([
  ['settings/current', () => stores.settings.current],
  ['homePlace/current', () => stores.place.current],
  ['healthProfile/current', () => stores.health.profile],
  ['savedSchools/elementary-333601', () => stores.campus.savedSchools[0]],
  ['spots/spot-1', () => stores.spots.getSpot('spot-1')],
  ['trips/trip-1', () => stores.trips.getTrip('trip-1')],
  [
    'warnings/current',
    () => ({
      warnings: stores.warnings.active,
      checkedAt: stores.warnings.checkedAt,
    }),
  ],
])('opens the version 1 record %s', (name, getLoadedValue) => {
  expect(getLoadedValue()).toMatchObject(getStoredValue(name));
});

it.each([
  ['does not repeat a notification in', 2, 0],
  ['notifies for a level above', 3, 1],
])('%s a version 1 delivery history', async (_name, level, expectedCount) => {
  const [warning] = getStoredValue('warnings/current').warnings;
  services.api.respond('/warnings', [
    { ...warning, level, id: `${warning.episodeId}-${level}` },
  ]);

  await stores.warnings.refresh();

  expect(services.notifications.display).toHaveBeenCalledTimes(expectedCount);
});
