import assert from 'node:assert/strict';
import { afterEach } from 'node:test';
import type { Page } from 'playwright-core';
import { testFlow } from '../support/flow';
import { getApiUrl, launchApp, launchOnboardedApp } from '../support/preview';

async function callStandIn(
  method: 'POST' | 'DELETE',
  path = '',
  body?: object,
): Promise<void> {
  const response = await fetch(`${getApiUrl()}/dev/warnings${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  assert.ok(response.ok, await response.text());
}

function issueRainWarning(areas: string[]): Promise<void> {
  return callStandIn('POST', '', { kind: 'heavy_rain', areas });
}

/** Saves a school in Da'an, returns to Home, and waits for the socket's token. */
async function saveSchool(page: Page): Promise<void> {
  await launchOnboardedApp(page);
  await page.getByRole('button', { name: /^Campus/ }).click();
  await page.getByRole('button', { name: 'Add a school' }).click();
  await page.getByRole('searchbox').fill('臺北市龍安國小');
  await page.getByRole('button', { name: 'Add Longan Elementary' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.waitForFunction(
    () => window.sunisle.stores.settings.current.pushToken,
  );
}

async function waitForWarningArea(page: Page, area: string): Promise<void> {
  await page.waitForFunction(
    (expectedArea) =>
      window.sunisle.stores.warnings.active.some(
        (warning) => warning.area === expectedArea,
      ),
    area,
  );
}

/** Waits for deliveries in progress, because a refresh is processed after them. */
function listNotificationTitles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    await window.sunisle.stores.warnings.refresh();
    return window.sunisle.systemLog.notifications.map(({ title }) => title);
  });
}

afterEach(() => callStandIn('DELETE'));

testFlow(
  'a rain warning issued twice notifies once through the socket',
  async (page) => {
    await saveSchool(page);
    // Only the socket can deliver while the list is unreachable.
    await page.route('**/warnings', (route) => route.abort());

    await issueRainWarning(['臺北市大安區']);
    await waitForWarningArea(page, '臺北市大安區');
    await issueRainWarning(['臺北市']);
    await waitForWarningArea(page, '臺北市');

    assert.deepEqual(await listNotificationTitles(page), [
      'Heavy rain advisory',
    ]);
  },
);

testFlow('a restart does not repeat a notification', async (page) => {
  await saveSchool(page);
  await issueRainWarning(['臺北市']);
  await waitForWarningArea(page, '臺北市');
  assert.equal((await listNotificationTitles(page)).length, 1);

  await launchApp(page);

  assert.deepEqual(await listNotificationTitles(page), []);
});

testFlow('a cancellation ends the warning that is open', async (page) => {
  await launchOnboardedApp(page);
  await issueRainWarning(['臺北市']);
  await page.getByRole('button', { name: /^Advisory: Heavy rain/ }).click();
  await page.getByRole('button', { name: /Heavy rain.*Taipei City/ }).click();
  await page.getByRole('heading', { name: 'What to do' }).waitFor();

  await callStandIn('DELETE', '/heavy_rain');

  await page.getByRole('heading', { name: 'This warning has ended' }).waitFor();
});
