import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { APIResponse, Page } from 'playwright-core';
import { clickButton, waitForNotice } from '../support/console';
import { testFlow } from '../support/flow';
import { getApiUrl } from '../support/preview';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 180;

/** Mail leaves through the worker, and key changes reach the API by NOTIFY. */
async function waitForStatus(
  sendRequest: () => Promise<APIResponse>,
  expectedStatus: number,
): Promise<APIResponse> {
  for (let count = 0; count < MAX_POLL_COUNT; count += 1) {
    const response = await sendRequest();
    if (response.status() === expectedStatus) {
      return response;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No response had status ${expectedStatus}`);
}

async function fillCredentials(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('clouds over the strait');
}

async function openMailLink(page: Page, recipient: string): Promise<void> {
  const response = await waitForStatus(
    () =>
      page.request.get(`${getApiUrl()}/dev/mail-link`, {
        params: { recipient },
      }),
    200,
  );
  await page.goto(await response.json());
}

testFlow(
  'a developer registers, verifies, calls the API with a key and revokes it',
  async (page) => {
    const email = `developer-${Date.now()}@example.com`;
    await page.goto(getApiUrl());
    await page.getByRole('link', { name: 'Get an API key' }).click();
    await fillCredentials(page, email);
    await clickButton(page, 'Create account');
    await page.getByRole('heading', { name: 'Check your email' }).waitFor();

    await openMailLink(page, email);
    await waitForNotice(page, 'Your email is confirmed.');
    await fillCredentials(page, email);
    await clickButton(page, 'Log in');

    await page.getByLabel('Key name').fill('Weather clock');
    await clickButton(page, 'Create key');
    const key = await page.getByText(/^sunisle_[\w-]{43}$/).innerText();
    const requestWeather = () =>
      page.request.get(`${getApiUrl()}/weather?lat=25.03&lon=121.54`, {
        headers: { 'X-API-Key': key },
      });
    const response = await waitForStatus(requestWeather, 200);
    assert.equal((await response.json()).key, '25.03,121.54');

    await clickButton(page, 'Revoke Weather clock');
    await clickButton(page, 'Revoke key');
    const refusal = await waitForStatus(requestWeather, 401);
    assert.equal((await refusal.json()).code, 'invalid_api_key');
  },
);

testFlow('the example on the start page calls the API', async (page) => {
  await page.goto(getApiUrl());

  await clickButton(page, 'Yushan');

  await page
    .getByRole('region', { name: 'Response' })
    .getByText('"key": "23.47,120.96"')
    .waitFor();
});

testFlow(
  'the reference runs its example without contacting another origin',
  async (page) => {
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await page.goto(`${getApiUrl()}/docs`);

    await page.getByRole('button', { name: /^GET \/weather/ }).click();
    await clickButton(page, 'Execute');

    await page
      .locator('.live-responses-table')
      .getByText('"25.03,121.54"')
      .waitFor();
    assert.deepEqual([...origins], [getApiUrl()]);
  },
);
