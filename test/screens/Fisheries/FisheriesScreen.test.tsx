import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createHours, createSnapshot } from '../../support/snapshots';
import {
  ZHONGZHENG_CODE,
  createCoastalSnapshot,
  createMarineSteps,
  createSpotDraft,
  loadStoresWithSpots,
} from '../../support/spots';
import { createWarning } from '../../support/warnings';

const WARNINGS = [createWarning({ townshipCodes: [ZHONGZHENG_CODE] })];
const ROUGH_SNAPSHOT = createCoastalSnapshot({
  marineHourly: createMarineSteps({ 2: { waveM: 2.7 } }),
});

async function renderRoute(route, drafts, responses?) {
  const context = await loadStoresWithSpots(drafts, responses);
  await renderApp(context.stores, route);
  return context;
}

describe('the list', () => {
  it('leads from the empty state to the editor', async () => {
    await renderRoute('Fisheries', []);
    expect(screen.getByText('No spots yet')).toBeOnTheScreen();

    await pressControl('Add a spot');

    expect(screen.getByRole('heading', { name: 'New spot' })).toBeOnTheScreen();
  });

  it.each([
    'Waves 0.9 m',
    'Sea wind 22 km/h',
    'Sea temp. 26.4°',
    'High tide 15:42',
  ])('shows %s', async (label) => {
    await renderRoute('Fisheries', [createSpotDraft()]);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the warning of the spot’s township', async () => {
    await renderRoute('Fisheries', [createSpotDraft()], { warnings: WARNINGS });

    expect(screen.getByText(/^Heavy rain advisory · /)).toBeOnTheScreen();
  });

  it('shows the rough-sea caution', async () => {
    await renderRoute('Fisheries', [createSpotDraft()], {
      snapshot: ROUGH_SNAPSHOT,
    });

    expect(
      screen.getByText(
        'Rough sea forecast from today 15:00: waves up to 2.7 m',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the forecast low for an inland farm', async () => {
    await renderRoute('Fisheries', [createSpotDraft({ type: 'land' })], {
      snapshot: createSnapshot(),
    });

    expect(screen.getByLabelText('Low on Sun 24°')).toBeOnTheScreen();
  });

  it('says when the cold starts if its lowest point comes later', async () => {
    const hourly = createHours();
    hourly[19].tempC = 15;
    hourly[67].tempC = 11;
    const farm = createSpotDraft({ type: 'land', speciesIds: ['milkfish'] });

    await renderRoute('Fisheries', [farm], {
      snapshot: createSnapshot({ hourly }),
    });

    expect(
      screen.getByText(
        'Air forecast below range tonight, and down to 11° Fri night',
      ),
    ).toBeOnTheScreen();
  });

  it('labels a wave height that no buoy measured', async () => {
    const snapshot = createCoastalSnapshot();
    snapshot.dataSources.wave = snapshot.dataSources.marineForecast;

    await renderRoute('Fisheries', [createSpotDraft()], { snapshot });

    expect(screen.getByLabelText('Waves (est.) 0.9 m')).toBeOnTheScreen();
  });

  it('opens a spot whose weather never loaded', async () => {
    const { services, stores } = await loadStoresWithSpots([createSpotDraft()]);
    services.api.isOffline = true;
    await renderApp(stores, 'Fisheries');

    await pressControl(/^Badouzi, Shore fishing/);

    expect(screen.getByRole('button', { name: 'Edit spot' })).toBeOnTheScreen();
  });

  it('fetches only the mounted spots of a full list', async () => {
    const drafts = Array.from({ length: 20 }, (_, index) =>
      createSpotDraft({
        lat: 24 + index / 100,
        lon: 121.6,
        townshipCode: ZHONGZHENG_CODE,
      }),
    );

    const { services } = await renderRoute('Fisheries', drafts);

    const spotRequests = services.api
      .getRequests('/weather')
      .filter(({ query }) => query.lon === 121.6);
    expect(spotRequests).toHaveLength(5);
  });

  it('sends only rounded coordinates', async () => {
    const { services } = await renderRoute('Fisheries', [createSpotDraft()]);

    expect(
      services.api.getRequests('/weather').map(({ query }) => query),
    ).toContainEqual({ lat: 25.14, lon: 121.79 });
  });
});

describe('the Home tile', () => {
  it.each([
    ['Waves, wind and tides', [], {}],
    ['Badouzi Waves 0.9 m · High tide 15:42', [createSpotDraft()], {}],
    [
      'Badouzi Waves 0.9 m · Rough sea forecast',
      [createSpotDraft()],
      { snapshot: ROUGH_SNAPSHOT },
    ],
    [
      'Badouzi Heavy rain advisory',
      [createSpotDraft()],
      { warnings: WARNINGS },
    ],
    ['Badouzi 28° · Partly cloudy', [createSpotDraft({ type: 'land' })], {}],
    [
      'Badouzi 1 spot',
      [createSpotDraft()],
      {
        snapshot: createCoastalSnapshot({
          fetchedAt: '2027-07-14T02:00:00+08:00',
        }),
      },
    ],
  ])('reads "%s"', async (expectedLine, drafts, responses) => {
    await renderRoute(undefined, drafts, responses);

    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });
});
