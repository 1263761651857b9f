import { ApiError } from '../../src/api/client';
import { MINUTE_MS } from '../../src/domain/taiwanTime';
import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
import { createSnapshot } from '../support/snapshots';

const KEY = '25.03,121.54';

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  stores = await loadStores(services);
});

const countRequests = () => services.api.getRequests('/weather').length;
const listStoredKeys = () =>
  [...services.storage.items.keys()].filter((key) =>
    key.includes('/snapshots/'),
  );

it.each([
  [14, 1],
  [15, 2],
  [-60, 2],
])(
  'with the clock moved by %d minutes, has made %d requests',
  async (minuteCount, expectedCount) => {
    await stores.weather.refresh(KEY);
    services.device.time += minuteCount * MINUTE_MS;

    await stores.weather.refresh(KEY);

    expect(countRequests()).toBe(expectedCount);
  },
);

it('merges concurrent requests for one key', async () => {
  await Promise.all([
    stores.weather.refresh(KEY),
    stores.weather.refresh(KEY, { force: true }),
  ]);

  expect(countRequests()).toBe(1);
});

it('serves the stored snapshot after a restart without a network', async () => {
  await stores.weather.refresh(KEY);
  services.api.isOffline = true;
  services.device.time += 30 * MINUTE_MS;
  const { weather } = await loadStores(services);

  await weather.refresh(KEY);

  expect(weather.getState(KEY)).toMatchObject({
    status: 'offline',
    data: { tempC: 27.6 },
  });
});

it('keeps the last snapshot when a reply has the wrong shape', async () => {
  await stores.weather.refresh(KEY);
  services.api.respond('/weather', { tempC: 'warm' });

  await stores.weather.refresh(KEY, { force: true });

  expect(stores.weather.getState(KEY)).toMatchObject({
    status: 'offline',
    data: { tempC: 27.6 },
  });
});

it("fails with the server's code when nothing has ever loaded", async () => {
  services.api.respond('/weather', () =>
    Promise.reject(new ApiError('outside_coverage', 404)),
  );

  await stores.weather.refresh(KEY);

  expect(stores.weather.getState(KEY)).toEqual({
    status: 'failed',
    errorCode: 'outside_coverage',
  });
});

it('accepts a snapshot with a condition that it does not know', async () => {
  services.api.respond('/weather', createSnapshot({ condition: 'hail' }));

  await stores.weather.refresh(KEY);

  expect(stores.weather.getState(KEY).data).toMatchObject({
    tempC: 27.6,
    condition: null,
  });
});

it('shows a snapshot that it could not store', async () => {
  services.storage.isFull = true;

  await stores.weather.refresh(KEY);

  expect(stores.weather.getState(KEY).status).toBe('ready');
});

it('evicts the oldest snapshots past 150', async () => {
  for (let index = 0; index <= 150; index += 1) {
    services.device.time += 1;
    await stores.weather.refresh(`${index},121`);
  }

  expect(listStoredKeys()).toEqual(
    Array.from(
      { length: 120 },
      (_, index) => `sunisle/records/snapshots/${index + 31},121`,
    ),
  );
});
