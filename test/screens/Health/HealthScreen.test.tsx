import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/Stack';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import {
  loadOnboardedStores,
  loadStores,
  renderApp,
} from '../../support/renderApp';
import { createDays, createSnapshot } from '../../support/snapshots';
import { createWarning } from '../../support/warnings';

async function openScreen(
  route,
  { weather = {}, profile, settings, warnings = [], isOffline = false } = {},
) {
  const services = createFakeServices();
  services.api.respond('/weather', createSnapshot(weather));
  services.api.respond('/warnings', warnings);
  services.api.isOffline = isOffline;
  const stores = await loadOnboardedStores(services);
  await stores.settings.update({ ...settings });
  if (profile) {
    await stores.health.saveProfile(profile);
  }
  await renderApp(stores, route);
  return services;
}

describe('Health', () => {
  it('shows the level with its value and word', async () => {
    await openScreen('Health', { weather: { feelsLikeC: 36 } });

    expect(
      screen.getByRole('heading', {
        name: 'Heat stress, High, Feels like 36°',
      }),
    ).toBeOnTheScreen();
  });

  it('shows three days', async () => {
    await openScreen('Health', {
      weather: { daily: createDays({ uv: 9 }) },
      profile: { concerns: ['uv'], ageGroup: 'adult' },
    });

    expect(
      screen
        .getAllByLabelText(/Index 9$/)
        .map(({ props }) => props['aria-label']),
    ).toEqual([
      'Today · High · Index 9',
      'Thu · High · Index 9',
      'Fri · High · Index 9',
    ]);
  });

  it('shows "No data" for a missing value', async () => {
    await openScreen('Health', { weather: { aqi: null } });

    expect(
      screen.getByRole('heading', { name: 'Air pollution, No data' }),
    ).toBeOnTheScreen();
  });

  it("uses a senior's threshold and tip", async () => {
    await openScreen('Health', {
      weather: { tempC: 13 },
      profile: { concerns: ['cold'], ageGroup: 'senior' },
    });

    expect(
      screen.getByText(/^Keep the room at 20°C or more/),
    ).toBeOnTheScreen();
  });

  it("labels a tip for today's peak when the current level is lower", async () => {
    await openScreen('Health', {
      weather: { uv: 1, daily: createDays({ uv: 9 }) },
    });

    expect(screen.getByText(/^For today: Limit sun/)).toBeOnTheScreen();
  });

  it('converts an 8 °C swing and its tip to 14.4 °F', async () => {
    await openScreen('Health', {
      weather: { daily: createDays({ minTempC: 20, maxTempC: 28 }) },
      settings: { temperatureUnit: 'fahrenheit' },
    });

    expect(screen.getByText('Range 14.4°')).toBeOnTheScreen();
    expect(screen.getByText(/^A swing of 14.4°F or more/)).toBeOnTheScreen();
  });

  it('shows an active heat warning', async () => {
    await openScreen('Health', {
      warnings: [
        createWarning({
          kind: 'heat',
          title: { 'zh-TW': '高溫資訊', en: 'Heat advisory' },
        }),
      ],
    });

    expect(screen.getByText('Heat advisory')).toBeOnTheScreen();
  });

  it('omits a rain warning', async () => {
    await openScreen('Health', { warnings: [createWarning()] });

    expect(screen.queryByText('Heavy rain advisory')).toBeNull();
  });

  it('keeps the medical map reachable when the weather never loaded', async () => {
    await openScreen('Health', { isOffline: true });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Medical map/ }),
    ).toBeOnTheScreen();
  });

  it('opens the health articles', async () => {
    await openScreen('Health');

    await pressControl(/^Learn/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Science',
      params: { category: 'health' },
    });
  });
});

describe('Health profile', () => {
  it('survives a restart', async () => {
    const services = await openScreen('HealthProfile');

    await pressControl('Senior', 'radio');
    await pressControl('UV', 'switch');
    await pressControl('Save');

    expect((await loadStores(services)).health.profile).toMatchObject({
      ageGroup: 'senior',
      concerns: ['heat', 'cold', 'air', 'swing'],
    });
  });

  it('returns to Health without the removed concern', async () => {
    await openScreen('Health');

    await pressControl('Edit health profile');
    await pressControl('UV', 'switch');
    await pressControl('Save');

    expect(navigationRef.getCurrentRoute().name).toBe('Health');
    expect(screen.queryByRole('heading', { name: /^UV/ })).toBeNull();
  });

  it('refuses a profile without a concern', async () => {
    await openScreen('HealthProfile', {
      profile: { concerns: ['uv'], ageGroup: 'adult' },
    });

    await pressControl('UV', 'switch');
    await pressControl('Save');

    expect(screen.getByText('Choose at least one concern.')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await openScreen('HealthProfile');

    await pressControl('Child', 'radio');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Health tile', () => {
  it('names the most urgent risk and what to do', async () => {
    await openScreen(undefined, {
      weather: { aqi: 70, daily: createDays({ minTempC: 20, maxTempC: 29 }) },
    });

    expect(
      screen.getByText('9° swing today\nDress in layers'),
    ).toBeOnTheScreen();
  });

  it('claims nothing about the risk when every value is missing', async () => {
    await openScreen(undefined, {
      weather: {
        tempC: null,
        feelsLikeC: null,
        uv: null,
        aqi: null,
        daily: [],
      },
    });

    expect(screen.getByText('Heat, cold, UV and air')).toBeOnTheScreen();
  });

  it('says that the risk is low when every value is', async () => {
    await openScreen(undefined);

    expect(screen.getByText('Low risk today and tomorrow')).toBeOnTheScreen();
  });

  it('does not say "low" when a value is missing', async () => {
    await openScreen(undefined, {
      weather: { daily: createDays({ aqi: null }) },
    });

    expect(
      screen.getByText('No raised risk in the data so far'),
    ).toBeOnTheScreen();
  });
});
