import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { testFlow } from '../support/flow';
import { launchApp, launchOnboardedApp, navigate } from '../support/preview';
import { swipeLeft } from '../support/swipe';

async function saveSchool(page: Page): Promise<void> {
  await launchOnboardedApp(page);
  await page.getByRole('button', { name: /^Campus/ }).click();
  await page.getByRole('button', { name: 'Add a school' }).click();
  await page.getByRole('searchbox').pressSequentially('台北市龍安國民小學');
  await page.getByRole('button', { name: 'Add Longan Elementary' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

function getSchoolCard(page: Page) {
  return page.getByRole('button', { name: /^Longan Elementary.*\d°/ });
}

testFlow('a saved school shows its weather after a restart', async (page) => {
  await saveSchool(page);

  await launchApp(page);
  await navigate(page, 'Campus');

  assert.match(await getSchoolCard(page).innerText(), /Da'an, Taipei/);
});

testFlow('a drag moves the chart’s readout to the first hour', async (page) => {
  await saveSchool(page);
  await getSchoolCard(page).click();
  const chart = page.getByRole('img', { name: /next 24 hours/ });

  await swipeLeft(page, chart);

  const hour = await page.evaluate(() =>
    new Date(window.sunisle.stores.clock.now).toLocaleTimeString('en-GB', {
      timeZone: 'Asia/Taipei',
      hour: '2-digit',
    }),
  );
  await chart.getByText(new RegExp(`^${hour}:00 · `)).waitFor();
});

testFlow('a swipe removes a school', async (page) => {
  await saveSchool(page);

  await swipeLeft(page, getSchoolCard(page));
  await page.getByRole('button', { name: 'Remove Longan Elementary' }).click();

  await page.getByText('No schools yet').waitFor();
});
