import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/taiwanTime';
import { LIGHT_PALETTE } from '../../src/theme/colors';
import { createFakeServices } from '../support/fakeServices';
import { pressControl } from '../support/interactions';
import {
  flushUpdates,
  loadOnboardedStores,
  loadStores,
  renderApp,
} from '../support/renderApp';
import { createSnapshot } from '../support/snapshots';

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  stores = await loadOnboardedStores(services);
});

const getHero = (temperature) =>
  screen.getByRole('heading', { name: temperature });

async function emitEvent(emit) {
  act(emit);
  await flushUpdates();
}

/** Caches the snapshot of 09:35, then launches again `elapsedMs` later. */
async function relaunchAfter(elapsedMs, prepare) {
  await stores.place.followDevice();
  await stores.weather.refresh('25.03,121.54');
  services.device.time += elapsedMs;
  prepare();
  await renderApp(await loadStores(services));
}

const disconnect = () => (services.api.isOffline = true);

it('shows the temperature of the place', async () => {
  await renderApp(stores);

  expect(getHero('28°')).toBeOnTheScreen();
});

it('sends only coordinates rounded to two decimals', async () => {
  await stores.place.followDevice();

  await renderApp(stores);

  expect(services.api.getRequests('/weather')[0].query).toEqual({
    lat: 25.03,
    lon: 121.54,
  });
});

it('shows a missing UV index as no data', async () => {
  services.api.respond('/weather', createSnapshot({ uv: null, daily: [] }));

  await renderApp(stores);

  expect(screen.getByLabelText('UV · — · No data')).toBeOnTheScreen();
});

it('shows a missing wind as no data', async () => {
  services.api.respond(
    '/weather',
    createSnapshot({ windKph: null, windDirectionDeg: null }),
  );

  await renderApp(stores);

  expect(screen.getByLabelText('Wind · — · km/h · No data')).toBeOnTheScreen();
});

it('never shows a high below the current temperature', async () => {
  services.api.respond('/weather', createSnapshot({ tempC: 31 }));

  await renderApp(stores);

  expect(screen.getByText('Feels like 30° · H 31° L 24°')).toBeOnTheScreen();
});

it('labels sample data', async () => {
  services.api.respond('/weather', createSnapshot({ isSampleData: true }));

  await renderApp(stores);

  expect(screen.getByText('Updated 09:35 · Sample data')).toBeOnTheScreen();
});

it('shows cached weather before any network reply', async () => {
  await relaunchAfter(HOUR_MS, () =>
    services.api.respond('/weather', () => new Promise(() => {})),
  );

  expect(getHero('28°')).toBeOnTheScreen();
});

it('says when the weather was updated while offline', async () => {
  await relaunchAfter(5 * HOUR_MS, disconnect);

  expect(screen.getByText('Offline · Updated 09:35')).toBeOnTheScreen();
});

it('starts the hours of a five-hour-old cache at the current hour', async () => {
  await relaunchAfter(5 * HOUR_MS, disconnect);

  expect(screen.getAllByLabelText(/^(Now|\d\d:00) ·/)[0]).toHaveTextContent(
    /^14:00/,
  );
});

it.each([
  [5, LIGHT_PALETTE.text],
  [7, LIGHT_PALETTE.secondaryText],
])('after %d hours, draws values in %s', async (hourCount, expectedColor) => {
  await relaunchAfter(hourCount * HOUR_MS, disconnect);

  expect(screen.getByText('70%')).toHaveStyle({ color: expectedColor });
});

it('says "No connection" when nothing has ever loaded', async () => {
  disconnect();

  await renderApp(stores);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it.each([
  ['Retry', () => pressControl('Retry')],
  ['reconnect', () => emitEvent(services.device.emitReconnect)],
])('loads the weather on %s', async (_trigger, recover) => {
  disconnect();
  await renderApp(stores);
  services.api.isOffline = false;

  await recover();

  expect(getHero('28°')).toBeOnTheScreen();
});

it('refreshes on resume', async () => {
  await renderApp(stores);
  services.api.respond('/weather', createSnapshot({ tempC: 33 }));
  services.device.time += 20 * MINUTE_MS;

  await emitEvent(services.device.emitResume);

  expect(getHero('33°')).toBeOnTheScreen();
});

it('follows the phone to another township on resume', async () => {
  await stores.place.followDevice();
  await renderApp(stores);
  services.location.position = { lat: 24.677, lon: 121.767 };

  await emitEvent(services.device.emitResume);

  expect(screen.getByText('Luodong, Yilan')).toBeOnTheScreen();
});

it('opens the picker when the phone has left Taiwan', async () => {
  await stores.place.followDevice();
  services.location.position = { lat: 35.68, lon: 139.77 };

  await renderApp(stores);

  expect(screen.getByText(/You seem to be outside Taiwan/)).toBeOnTheScreen();
});

it('changes the place through the picker', async () => {
  await renderApp(stores);

  await pressControl(/Change place/);
  fireEvent.changeText(screen.getByRole('searchbox'), '羅東');
  await pressControl(/^Luodong/);

  expect(screen.getByText('Luodong, Yilan')).toBeOnTheScreen();
});
