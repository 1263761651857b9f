import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import type { WeatherSnapshot } from '../../src/domain/weather';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
  refreshScreen,
  setScenario,
} from '../support/preview';
import type { Scene } from '../support/scene';

/** A summer day that shows each level, and a day without an AQI forecast. */
async function serveHotWeather(page: Page): Promise<void> {
  await editResponses<WeatherSnapshot>(page, '/weather', (snapshot) => ({
    ...snapshot,
    tempC: 33,
    feelsLikeC: 36,
    uv: 6,
    aqi: 38,
    daily: snapshot.daily.map((day, index) => ({
      ...day,
      minTempC: 27,
      maxTempC: 34 - index,
      maxFeelsLikeC: 38 - 2 * index,
      uv: [7, 9, 2][index] ?? 5,
      aqi: [42, 68][index] ?? null,
    })),
  }));
}

async function openHealth(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await page.evaluate(() =>
    window.sunisle.stores.health.saveProfile({
      concerns: ['heat', 'uv', 'air'],
      ageGroup: 'senior',
    }),
  );
  await navigate(page, 'Health');
}

async function openHotHealth(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await serveHotWeather(page);
  await openHealth(page, scenarios);
  await page.getByText('Feels like 36°', { exact: true }).waitFor();
}

async function openReminder(page: Page): Promise<void> {
  await openHotHealth(page);
  await navigate(page, 'HealthShare');
  await page.getByRole('tab', { name: 'Care reminder' }).click();
  await page.getByLabel('Their name (optional)').fill('阿嬤');
  await page
    .getByLabel('Your message (optional)')
    .fill('冷氣要開喔，週末回去看你！');
}

export const scenes: Scene[] = [
  { name: 'health-filled', prepare: (page) => openHotHealth(page) },
  {
    name: 'health-first-visit',
    height: 1600,
    async prepare(page) {
      await editResponses<WeatherSnapshot>(page, '/weather', (snapshot) => ({
        ...snapshot,
        aqi: null,
        daily: snapshot.daily.map((day) => ({ ...day, aqi: null })),
      }));
      await launchOnboardedApp(page);
      await navigate(page, 'Health');
      await page.getByText('Cold stress').waitFor();
    },
  },
  {
    name: 'health-warning',
    async prepare(page) {
      await editResponses<object[]>(page, '/warnings', ([warning]) => [
        {
          ...warning,
          kind: 'heat',
          title: { 'zh-TW': '高溫資訊', en: 'Heat advisory' },
          townshipCodes: ['63000030'],
        },
      ]);
      await openHotHealth(page);
    },
  },
  {
    name: 'health-loading',
    async prepare(page) {
      await holdResponses(page, '/weather');
      await openHealth(page);
    },
  },
  {
    name: 'health-error',
    async prepare(page) {
      await openHealth(page, ['offline']);
      await page.getByRole('heading', { name: 'No connection' }).waitFor();
    },
  },
  {
    name: 'health-offline',
    async prepare(page) {
      await openHotHealth(page);
      await setScenario(page, 'offline');
      await refreshScreen(page);
    },
  },
  { name: 'health-stale', prepare: (page) => openHotHealth(page, ['oldData']) },
  {
    name: 'health-profile',
    async prepare(page) {
      await openHealth(page);
      await navigate(page, 'HealthProfile');
    },
  },
  {
    name: 'health-share-tip',
    async prepare(page) {
      await openHotHealth(page);
      await navigate(page, 'HealthShare');
    },
  },
  { name: 'health-share-reminder', height: 1300, prepare: openReminder },
];
