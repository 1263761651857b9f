import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/taiwanTime';
import { pressControl } from '../../support/interactions';
import { loadStores, renderApp } from '../../support/renderApp';
import { createHours, createSnapshot } from '../../support/snapshots';
import {
  createCoastalSnapshot,
  createMarineSteps,
  createSpotDraft,
  createTide,
  loadStoresWithSpots,
} from '../../support/spots';

async function renderDetail({
  spot = {},
  snapshot = createCoastalSnapshot(),
  settings = {},
} = {}) {
  const { stores, spotId } = await loadStoresWithSpots(
    [createSpotDraft(spot)],
    { snapshot },
  );
  await stores.settings.update(settings);
  await renderApp(stores, 'SpotDetail', { spotId });
}

describe('waves', () => {
  it('opens the readout on the highest waves', async () => {
    const marineHourly = createMarineSteps({ 7: { waveM: 1.7, windKph: 41 } });

    await renderDetail({ snapshot: createCoastalSnapshot({ marineHourly }) });

    expect(screen.getByText('Thu 06:00 · 1.7 m · 41 km/h')).toBeOnTheScreen();
  });

  it('states the top of the wind line, which has no axis', async () => {
    const { stores, spotId } = await loadStoresWithSpots([createSpotDraft()], {
      snapshot: createCoastalSnapshot({
        marineHourly: createMarineSteps({ 5: { windKph: 61 } }),
      }),
    });

    await renderApp(stores, 'SpotDetail', { spotId });

    expect(
      screen.getByText('Wind up to 61 km/h', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('explains swell and says that the caution is not official', async () => {
    const marineHourly = createMarineSteps({
      0: { waveM: 1.6, wavePeriodS: 10 },
    });

    await renderDetail({ snapshot: createCoastalSnapshot({ marineHourly }) });

    expect(
      screen.getByText('Rough sea forecast now: waves up to 1.6 m'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Long swell/)).toBeOnTheScreen();
    expect(
      screen.getByText('From the forecast; not an official warning.'),
    ).toBeOnTheScreen();
  });

  it('gives no all-clear for a calm forecast', async () => {
    await renderDetail();

    expect(screen.getByText('Next 72 hours')).toBeOnTheScreen();
    expect(screen.queryByText(/safe|calm|no warnings/i)).toBeNull();
  });
});

describe('tides', () => {
  it('shows today’s highs and lows with their signs', async () => {
    await renderDetail();

    expect(
      screen.getByRole('img', {
        name: 'High tide 03:18 · +0.4 m, Low tide 09:30 · −0.3 m, High tide 15:42 · +0.5 m, Low tide 21:54 · −0.2 m',
      }),
    ).toBeOnTheScreen();
  });

  it('names the datum', async () => {
    await renderDetail();

    expect(
      screen.getByText(/Heights are from local mean sea level/),
    ).toBeOnTheScreen();
  });

  it('says when the tide turns', async () => {
    await renderDetail();

    expect(screen.getByText('Rising · high in 6 h')).toBeOnTheScreen();
  });

  it('counts minutes when the turn is near', async () => {
    const tides = [
      createTide('14T04:00', 'high', 1),
      createTide('14T10:05', 'low', -1),
    ];

    await renderDetail({ snapshot: createCoastalSnapshot({ tides }) });

    expect(screen.getByText('Falling · low in 25 min')).toBeOnTheScreen();
  });

  it('shows another day', async () => {
    await renderDetail();

    await pressControl('Thu', 'tab');

    expect(
      screen.getByRole('img', { name: /^High tide 04:06/ }),
    ).toBeOnTheScreen();
  });

  it('names the tide location', async () => {
    await renderDetail();

    expect(screen.getByText(/^基隆市中正區 · 1.2 km away/)).toBeOnTheScreen();
  });

  it('says "No sea data" without a tide location', async () => {
    await renderDetail({ snapshot: createCoastalSnapshot({ tides: [] }) });

    expect(
      screen.getByText(/^No sea data: there is no current tide table/),
    ).toBeOnTheScreen();
  });
});

describe('species', () => {
  const spot = { speciesIds: ['mahi_mahi'] };

  it('flags a sea temperature within the range', async () => {
    await renderDetail({ spot });

    expect(screen.getByText('In range')).toBeOnTheScreen();
  });

  it('shows "No sea data" and no flag without a sea temperature', async () => {
    await renderDetail({
      spot,
      snapshot: createCoastalSnapshot({ seaTempC: null }),
    });

    expect(screen.getByText('No sea data')).toBeOnTheScreen();
    expect(screen.queryByText(/^(In|Out of) range$/)).toBeNull();
  });

  it('converts the range and the sea temperature to Fahrenheit', async () => {
    await renderDetail({ spot, settings: { temperatureUnit: 'fahrenheit' } });

    expect(screen.getByText(/^Indicative 68–82.4°/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sea temp. 79.5°')).toBeOnTheScreen();
  });

  it('credits the source of the range', async () => {
    await renderDetail({ spot: { speciesIds: ['hard_clam'] } });

    expect(screen.getByText(/Hard clam · tfrin.gov.tw/)).toBeOnTheScreen();
  });
});

describe('inland', () => {
  const farm = { type: 'land', speciesIds: ['milkfish'] };

  it('shows a farm the air forecast and no marine cards', async () => {
    await renderDetail({ spot: farm, snapshot: createSnapshot() });

    expect(
      screen.getByRole('img', { name: /^Air temperature and rain/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Tides' })).toBeNull();
  });

  it('cautions a farm about cold', async () => {
    const hourly = createHours();
    hourly[19].tempC = 12;

    await renderDetail({ spot: farm, snapshot: createSnapshot({ hourly }) });

    expect(
      screen.getByText('Air forecast to fall to 12° tonight'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/below the indicative range for Milkfish/),
    ).toBeOnTheScreen();
  });

  it('tells a fishing spot why it has no waves', async () => {
    await renderDetail({ snapshot: createSnapshot() });

    expect(screen.getByText(/^No sea data here/)).toBeOnTheScreen();
  });
});

it('starts a five-hour-old offline chart at the current step', async () => {
  const { services, stores, spotId } = await loadStoresWithSpots([
    createSpotDraft(),
  ]);
  await stores.weather.refresh('25.14,121.79');
  services.device.time += 5 * HOUR_MS;
  services.api.isOffline = true;

  await renderApp(await loadStores(services), 'SpotDetail', { spotId });

  expect(screen.getByText(/Offline · Updated 09:35$/)).toBeOnTheScreen();
  expect(screen.getByText('Today 12:00 · 0.8 m · 22 km/h')).toBeOnTheScreen();
});

it('says above the weather that warnings could not be checked', async () => {
  const { services, stores, spotId } = await loadStoresWithSpots([
    createSpotDraft(),
  ]);
  services.api.respond('/warnings', () => Promise.reject(new Error('timeout')));

  await renderApp(stores, 'SpotDetail', { spotId });

  const [firstText] = screen.getAllByText(
    /^(Warnings could not be checked|Next 72 hours)/,
  );
  expect(firstText).toHaveTextContent(/^Warnings could not be checked/);
});
