import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import {
  createDays,
  createSnapshot,
  createSource,
} from '../../support/snapshots';
import { createCoastalSnapshot } from '../../support/spots';
import { createStop, createStops, openTrip } from '../../support/trips';
import { createWarning } from '../../support/warnings';

const { dataSources } = createSnapshot();
const SUMMIT = {
  dataSources: {
    ...dataSources,
    forecast: createSource({
      name: '中央尖山',
      kind: 'mountain',
      distanceKm: 0.2,
      altitudeM: null,
    }),
    temperature: createSource({
      name: '南湖圈谷',
      distanceKm: 6.4,
      altitudeM: 3390,
    }),
  },
};

function openStop(
  stopValues,
  snapshotValues = {},
  services = createFakeServices(),
) {
  services.api.respond('/weather', createSnapshot(snapshotValues));
  return openTrip([createStop(stopValues)], services);
}

function createOfflineServices() {
  const services = createFakeServices();
  services.api.isOffline = true;
  return services;
}

describe('Trip Detail', () => {
  it('names the forecast point', async () => {
    await openStop({ activity: 'mountain' }, SUMMIT);

    expect(
      screen.getByText('Forecast for Zhongyangjian Mountain'),
    ).toBeVisible();
  });

  it("gives a mountain stop its station's name, distance and altitude", async () => {
    await openStop({ activity: 'mountain' }, SUMMIT);

    expect(
      screen.getByText(/南湖圈谷 · 6.4 km away · altitude 3,390 m/),
    ).toBeVisible();
  });

  it('says when a mountain stop has the forecast of the town below', async () => {
    await openStop({ activity: 'mountain' });

    expect(
      screen.getByText(/forecast is for Da'an, the town below/),
    ).toBeVisible();
  });

  it("has no such note with a summit's forecast", async () => {
    await openStop({ activity: 'mountain' }, SUMMIT);

    expect(screen.queryByText(/town below/)).toBeNull();
  });

  it('shows the forecast wording in place of a missing rain chance', async () => {
    await openStop(
      {},
      { daily: createDays({ rainChance: null, condition: 'showers' }) },
    );

    expect(screen.getByLabelText('Outlook Showers')).toBeVisible();
  });

  it('names a thunderstorm in words', async () => {
    await openStop({}, { daily: createDays({ condition: 'thunderstorm' }) });

    expect(screen.getByText('Thunderstorms forecast')).toBeVisible();
  });

  it('marks a wind that is a lower bound', async () => {
    await openStop(
      {},
      { daily: createDays({ windKph: 39.6, isWindLowerBound: true }) },
    );

    expect(screen.getByLabelText('Wind 40+ km/h')).toBeVisible();
  });

  it('says from when a forecast is available', async () => {
    await openStop({ date: '2027-08-01' });

    expect(screen.getByText('Forecast available from 26 Jul')).toBeVisible();
  });

  it('requests no weather for a past stop', async () => {
    const { services } = await openStop({ date: '2027-07-10', lat: 24 });

    expect(screen.getByText("All day · Da'an · Passed")).toBeVisible();
    expect(
      services.api.getRequests('/weather').map(({ query }) => query.lat),
    ).not.toContain(24);
  });

  it('adds cloud cover, moon phase and dark hours for stargazing', async () => {
    await openStop({
      activity: 'stargazing',
      date: '2027-07-18',
      time: '22:00',
    });

    expect(screen.getByLabelText('Cloud (est.) Some')).toBeVisible();
    expect(screen.getByText('Full moon, 100% lit')).toBeVisible();
    expect(screen.getByText(/^Dark 20:\d\d–03:\d\d$/)).toBeVisible();
  });

  it("adds waves and the day's tides for a water stop on the coast", async () => {
    const marineStep = {
      time: '2027-07-15T09:00:00+08:00',
      waveM: 1.4,
      wavePeriodS: 6,
      windKph: 20,
      cloudCoverPercent: 10,
    };
    const tides = [
      { time: '2027-07-15T15:42:00+08:00', type: 'high', heightM: 0.5 },
      { time: '2027-07-15T03:18:00+08:00', type: 'high', heightM: 0.4 },
      { time: '2027-07-16T04:00:00+08:00', type: 'high', heightM: 0.4 },
    ];

    await openStop(
      { activity: 'water', time: '10:00' },
      { marineHourly: [marineStep], tides },
    );

    expect(screen.getByText('Waves 1.4 m')).toBeVisible();
    expect(screen.getByText('High tide 03:18, 15:42')).toBeVisible();
  });

  it('cautions a water stop about a rough sea', async () => {
    const marineStep = {
      time: '2027-07-15T09:00:00+08:00',
      waveM: 2.4,
      wavePeriodS: 6,
      windKph: 20,
      cloudCoverPercent: 10,
    };

    await openStop({ activity: 'water' }, { marineHourly: [marineStep] });

    expect(screen.getByText(/^Rough sea or swell is forecast/)).toBeVisible();
  });

  it('shows a warning only on the stop whose date it covers', async () => {
    const services = createFakeServices();
    services.api.respond('/warnings', [
      createWarning({ expiresAt: '2027-07-14T20:00:00+08:00' }),
    ]);

    await openTrip(
      [createStop({ id: 'today', date: '2027-07-14' }), createStop()],
      services,
    );

    expect(screen.getAllByText(/^Heavy rain advisory/)).toHaveLength(1);
  });

  it('loads the forecast on Retry', async () => {
    const { services } = await openStop({}, {}, createOfflineServices());
    expect(screen.getByText('No connection')).toBeVisible();
    services.api.isOffline = false;

    await pressControl('Retry');

    expect(screen.getByText('24–29°')).toBeVisible();
  });

  it('keeps the forecast with its age when the network fails', async () => {
    const { services, stores } = await openStop({});
    services.api.isOffline = true;

    await act(() => stores.weather.refreshWatched({ force: true }));

    expect(screen.getByText('24–29°')).toBeVisible();
    expect(screen.getByText('Offline · Updated 09:35')).toBeVisible();
  });

  it('fetches only the first stops of 30', async () => {
    const { services } = await openTrip(createStops(30));

    const latitudes = services.api
      .getRequests('/weather')
      .map(({ query }) => query.lat);

    expect(latitudes.filter((lat) => lat < 25)).toEqual([
      24, 24.01, 24.02, 24.03, 24.04,
    ]);
  });
});

describe('the share card', () => {
  async function shareTrip({ share }) {
    await pressControl('Share trip');
    await waitFor(() => expect(share.openSheet).toHaveBeenCalled());
    return share.openSheet.mock.calls[0][0].imageUri;
  }

  it('has the weather of all 30 stops', async () => {
    const { services } = await openTrip(createStops(30));

    expect((await shareTrip(services)).match(/Rain 20%/g)).toHaveLength(30);
  });

  it('names a thunderstorm in words', async () => {
    const { services } = await openStop(
      {},
      { daily: createDays({ condition: 'thunderstorm' }) },
    );

    expect(await shareTrip(services)).toContain('Thunderstorms · Rain 20%');
  });

  it('says that a coastal stop has no wave forecast yet', async () => {
    const { services } = await openStop(
      { activity: 'water', date: '2027-07-19' },
      createCoastalSnapshot(),
    );

    expect(await shareTrip(services)).toContain('No wave forecast yet');
  });

  it('carries the forecast time and source', async () => {
    const { services } = await openStop({});

    expect(await shareTrip(services)).toContain(
      'Forecast in °C, as of 14 Jul 09:00\nSource: Central Weather Administration',
    );
  });

  it('uses the chosen units', async () => {
    const { services, stores } = await openStop({});
    await act(() =>
      stores.settings.update({
        temperatureUnit: 'fahrenheit',
        windUnit: 'mps',
      }),
    );

    expect(await shareTrip(services)).toContain(
      '75–84°|Rain 20% · Wind 3\u00A0m/s',
    );
  });

  it('says that a stop has no forecast when none could be loaded', async () => {
    const { services } = await openStop({}, {}, createOfflineServices());

    expect(await shareTrip(services)).toContain(
      'Forest Park|Thu 15 Jul|No forecast',
    );
  });
});
