import type { Browser, Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import type { Routes } from '../../src/navigation/routes';

export function getApiUrl(): string {
  return process.env.SUNISLE_API_URL ?? '';
}

const ACTION_TIMEOUT_MS = 45_000;

/** A page of a phone's size, with empty storage, outside Taiwan's time zone. */
export async function createPage(browser: Browser): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  });
  // tsx wraps named functions in `__name`, also inside `page.evaluate`.
  await page.addInitScript('window.__name = (value) => value');
  return page;
}

/** Launches the app, or restarts it with what the page has stored. */
export async function launchApp(
  page: Page,
  scenarios: readonly Scenario[] = [],
): Promise<void> {
  const query = new URLSearchParams(
    scenarios.map((scenario) => ['scenario', scenario]),
  );
  await page.goto(`${process.env.SUNISLE_PREVIEW_URL}/app?${query}`);
  await page.waitForFunction(() => window.sunisle?.navigation.isReady());
}

/** Launches the app on Home, as a user who chose Da'an during onboarding. */
export async function launchOnboardedApp(
  page: Page,
  scenarios: readonly Scenario[] = [],
): Promise<void> {
  await launchApp(page, scenarios);
  await page.evaluate(async () => {
    const { place, settings } = window.sunisle.stores;
    await place.selectTownship({
      code: '63000030',
      name: { 'zh-TW': '大安區', en: "Da'an District" },
      county: { 'zh-TW': '臺北市', en: 'Taipei City' },
      lat: 25.0263,
      lon: 121.5434,
    });
    await settings.update({ hasCompletedOnboarding: true });
  });
  await page.waitForFunction(
    () => window.sunisle.navigation.getCurrentRoute()?.name === 'Home',
  );
}

export async function navigate<Name extends keyof Routes>(
  page: Page,
  name: Name,
  params?: Routes[Name],
): Promise<void> {
  await page.evaluate(
    (payload) =>
      window.sunisle.navigation.dispatch({ type: 'NAVIGATE', payload }),
    { name, params },
  );
}

export async function setScenario(
  page: Page,
  scenario: Scenario,
  isActive = true,
): Promise<void> {
  await page.evaluate(
    ([name, value]) => window.sunisle.setScenario(name, value),
    [scenario, isActive] as const,
  );
}

/** What pull to refresh does, which a browser lacks. */
export async function refreshScreen(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { remoteCaches, warnings } = window.sunisle.stores;
    await Promise.all([
      ...remoteCaches.map((cache) => cache.refreshWatched({ force: true })),
      warnings.refresh(),
    ]);
  });
}

/** Edits the server's JSON replies for `pathname` on their way to the app. */
export async function editResponses<Body>(
  page: Page,
  pathname: string,
  edit: (body: Body) => Body,
): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: edit(await response.json()) });
    },
  );
}

/** Leaves requests for `pathname` unanswered, which keeps a screen loading. */
export async function holdResponses(
  page: Page,
  pathname: string,
): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    () => {},
  );
}
