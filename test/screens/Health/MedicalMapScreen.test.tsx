import { act, fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/taiwanTime';
import { DAAN_POSITION, createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { createMedicalPlace } from '../../support/medicalPlaces';
import {
  loadOnboardedStores,
  loadStores,
  renderApp,
} from '../../support/renderApp';

const FIVE_PLACES = [1, 2, 3, 4, 5].map((number) =>
  createMedicalPlace({
    id: `${number}`,
    name: `診所${number}`,
    lat: 25.0263 + number * 0.005,
  }),
);

function createServices(places = [createMedicalPlace()]) {
  const services = createFakeServices();
  services.api.respond('/medical', places);
  return services;
}

async function openMap(services = createServices()) {
  await renderApp(await loadOnboardedStores(services), 'MedicalMap');
  return services;
}

function getLastQuery({ api }) {
  return api.getRequests('/medical').at(-1).query;
}

describe('Medical map', () => {
  it('asks for hospitals and clinics around the rounded position', async () => {
    expect(getLastQuery(await openMap())).toEqual({
      lat: 25.03,
      lon: 121.54,
      radiusKm: 5.76,
      category: ['hospital', 'clinic'],
    });
  });

  it('lists the name, kind and distance from the exact position', async () => {
    await openMap();

    expect(
      screen.getByRole('button', { name: '大安診所, Clinic · 350 m' }),
    ).toBeOnTheScreen();
  });

  it('calls a clinic through the dialer', async () => {
    const { device } = await openMap();

    await pressControl('Call 大安診所');

    expect(device.openUrl).toHaveBeenCalledWith('tel:0223456789');
  });

  it('offers no call for a place without a number', async () => {
    await openMap(createServices([createMedicalPlace({ phone: null })]));

    expect(
      screen.getByText('Clinic · 350 m · No phone listed'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  it.each(['granted', 'blocked'])(
    'offers 119 when location is %s',
    async (permission) => {
      const services = createServices();
      services.location.permission = permission;
      await openMap(services);

      await pressControl('Emergency: call 119');

      expect(services.device.openUrl).toHaveBeenCalledWith('tel:119');
    },
  );

  it('lists the places beyond the nearest three in the sheet', async () => {
    await openMap(createServices(FIVE_PLACES));

    await pressControl('Show all');

    expect(
      screen.getByRole('button', { name: 'Call 診所5' }),
    ).toBeOnTheScreen();
  });

  it('shows the number of a place that is tapped on the map', async () => {
    await openMap();

    fireEvent.press(screen.getByLabelText('大安診所'));

    expect(screen.getByText('Clinic · 350 m 02-23456789')).toBeOnTheScreen();
  });

  it('lists the places of a marker that covers one address', async () => {
    await openMap(
      createServices([
        createMedicalPlace(),
        createMedicalPlace({ id: '3502' }),
      ]),
    );

    await pressControl('2 places');

    expect(screen.getByText('2 at this address')).toBeOnTheScreen();
  });

  it('adds a category to the request', async () => {
    const services = await openMap();

    await pressControl('Dental', 'checkbox');

    expect(getLastQuery(services).category).toEqual([
      'hospital',
      'clinic',
      'dental',
    ]);
  });

  it('asks for a category when all are off', async () => {
    await openMap();

    await pressControl('Hospital', 'checkbox');
    await pressControl('Clinic', 'checkbox');

    expect(
      screen.getByText('Turn on at least one type above.'),
    ).toBeOnTheScreen();
  });

  it('finds a distant clinic with the wider radius', async () => {
    await openMap(createServices([createMedicalPlace({ lat: 25.13 })]));

    await pressControl('Search within 15 km');

    expect(screen.getByText('1 within 15 km')).toBeOnTheScreen();
  });

  it('searches around the chosen district without location permission', async () => {
    const services = createServices();
    services.location.permission = 'blocked';
    await openMap(services);

    await pressControl(/^Wanhua/);

    expect(getLastQuery(services).lon).toBe(121.5);
  });

  it('returns from a district to the position of the phone', async () => {
    await openMap();
    await pressControl(/^Change district/);
    await pressControl(/^Wanhua/);

    await pressControl(/^Change district/);
    await pressControl('Use my location');

    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  it('searches around the phone once the user allows location', async () => {
    const services = createServices();
    services.location.permission = 'requestable';
    await openMap(services);

    await pressControl('Use my location');

    expect(screen.getByText('1 within 5 km')).toBeOnTheScreen();
  });

  it('keeps the results when a later position fix fails', async () => {
    const services = createServices();
    const stores = await loadOnboardedStores(services);
    await renderApp(stores, 'MedicalMap');

    services.location.position = null;
    await act(() => stores.place.locateDevice({ shouldPrompt: false }));

    expect(screen.getByText('1 within 5 km')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const services = createServices();
    services.api.isOffline = true;
    await openMap(services);

    services.api.isOffline = false;
    await pressControl('Retry');

    expect(screen.getByText('1 within 5 km')).toBeOnTheScreen();
  });

  it('shows the stored search when offline', async () => {
    const services = createServices();
    const { medical } = await loadStores(services);
    await medical.searches.refresh(medical.getSearchKey(DAAN_POSITION, 5));
    services.device.time += 2 * HOUR_MS;
    services.api.isOffline = true;

    await openMap(services);

    expect(screen.getByText('1 within 5 km · Offline')).toBeOnTheScreen();
  });

  it('lists every place when the build has no map', async () => {
    await openMap({ ...createServices(FIVE_PLACES), MapView: null });

    expect(
      screen.getByRole('button', { name: 'Call 診所5' }),
    ).toBeOnTheScreen();
  });
});
