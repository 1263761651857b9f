import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { testFlow } from '../support/flow';
import { launchApp, launchOnboardedApp, navigate } from '../support/preview';
import { pressButton, shareTrip } from '../support/trips';

async function createSummitTrip(page: Page): Promise<void> {
  await launchOnboardedApp(page);
  await pressButton(page, /^Travel/);
  await pressButton(page, 'Add a trip');
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Summit day');
  await pressButton(page, 'Add a stop');
  await page.getByRole('searchbox').fill('中央尖山');
  await pressButton(page, /^Zhongyangjian Mountain,/);
  await page.getByRole('radio', { name: 'Set a time' }).click();
  await page.getByTestId('time-picker').fill('10:00');
  await pressButton(page, 'Save trip');
  await page.getByRole('button', { name: 'Share trip' }).waitFor();
}

testFlow("a stop on a summit gets that summit's forecast", async (page) => {
  await createSummitTrip(page);

  await page.getByText('Forecast for Zhongyangjian Mountain').waitFor();
  await page
    .getByLabel(/^Rain \d+%$/)
    .filter({ visible: true })
    .waitFor();
});

testFlow('a trip is shared as an image', async (page) => {
  await createSummitTrip(page);

  const share = await shareTrip(page);

  assert.equal(share?.title, 'Summit day');
  assert.match(share?.imageUri ?? '', /^data:image\/png/);
});

testFlow('a trip survives a restart until it is deleted', async (page) => {
  await createSummitTrip(page);
  await launchApp(page);
  await navigate(page, 'Trips');

  await pressButton(page, /^Summit day/);
  await pressButton(page, 'Edit trip');
  await pressButton(page, 'Delete trip');
  await pressButton(page, 'Delete');
  await page.getByRole('heading', { name: 'No trips yet' }).waitFor();
  await launchApp(page);
  await navigate(page, 'Trips');

  await page.getByRole('heading', { name: 'No trips yet' }).waitFor();
});
