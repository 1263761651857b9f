import type { Page } from 'playwright-core';
import type { Condition, WeatherSnapshot } from '../../src/domain/weather';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import type { Scene } from '../support/scene';

async function openHome(
  page: Page,
  ...scenarios: Parameters<typeof setScenario>[1][]
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await page
    .getByText(/Updated|No connection/)
    .first()
    .waitFor();
}

/** Home at a Taiwan `time` tomorrow, which the forecast always covers. */
function createSkyScene(
  name: string,
  time: string,
  condition: Condition,
): Scene {
  return {
    name: `home-sky-${name}`,
    async prepare(page) {
      const date = new Date(Date.now() + 32 * 3_600_000)
        .toISOString()
        .slice(0, 10);
      const fetchedAt = `${date}T${time}:00+08:00`;
      await page.clock.setSystemTime(fetchedAt);
      await editResponses<WeatherSnapshot>(page, '/weather', (snapshot) => ({
        ...snapshot,
        condition,
        fetchedAt,
      }));
      await openHome(page, 'deviceClock');
    },
  };
}

export const scenes: Scene[] = [
  { name: 'home-filled', prepare: (page) => openHome(page) },
  { name: 'home-whole', height: 1750, prepare: (page) => openHome(page) },
  {
    name: 'home-stale',
    height: 1750,
    prepare: (page) => openHome(page, 'oldData'),
  },
  { name: 'home-error', prepare: (page) => openHome(page, 'offline') },
  {
    name: 'home-loading',
    async prepare(page) {
      await holdResponses(page, '/weather');
      await launchOnboardedApp(page);
    },
  },
  {
    name: 'home-offline',
    async prepare(page) {
      await openHome(page);
      await setScenario(page, 'offline');
      await refreshScreen(page);
    },
  },
  createSkyScene('dawn', '06:30', 'mostly_clear'),
  createSkyScene('dusk', '17:45', 'partly_cloudy'),
  createSkyScene('night', '21:08', 'mostly_clear'),
  createSkyScene('overcast', '12:00', 'overcast'),
  createSkyScene('rain', '12:00', 'rain'),
  createSkyScene('night-rain', '21:08', 'thunderstorm'),
  {
    name: 'home-place-picker',
    async prepare(page) {
      await openHome(page);
      await navigate(page, 'PlacePicker');
    },
  },
  {
    name: 'home-place-no-match',
    async prepare(page) {
      await openHome(page);
      await navigate(page, 'PlacePicker');
      await page.getByRole('searchbox').fill('Tokyo');
    },
  },
];
