import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';
import { testFlow } from '../support/flow';
import { launchApp, launchOnboardedApp, navigate } from '../support/preview';
import { swipeLeft } from '../support/swipe';

async function createSpot(page: Page): Promise<void> {
  await launchOnboardedApp(page);
  await page.getByRole('button', { name: /^Fisheries/ }).click();
  await page.getByRole('button', { name: 'Add a spot' }).click();
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('searchbox').fill('八斗子');
  await page
    .getByRole('button', { name: /^Badouzi Fishing Port/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Black seabream' }).click();
  await page.getByRole('button', { name: 'Save spot' }).click();
  await page.getByRole('heading', { name: 'Badouzi Fishing Port' }).waitFor();
}

function getSpotCard(page: Page): Locator {
  return page.getByRole('button', { name: /^Badouzi Fishing Port.*Waves/ });
}

testFlow('a new spot shows waves, tides and a species flag', async (page) => {
  await createSpot(page);

  await page
    .getByRole('img', { name: /Highest waves: .* \d(\.\d)? m/ })
    .waitFor();
  await page.getByRole('img', { name: /High tide \d\d:\d\d/ }).waitFor();
  await page.getByText(/^(In|Out of) range$/).waitFor();
});

testFlow('a saved spot is listed after a restart', async (page) => {
  await createSpot(page);

  await launchApp(page);
  await navigate(page, 'Fisheries');

  assert.match(await getSpotCard(page).innerText(), /Zhongzheng, Keelung/);
});

testFlow('a swipe deletes a spot after confirmation', async (page) => {
  await createSpot(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await swipeLeft(page, getSpotCard(page));
  await page
    .getByRole('button', { name: 'Delete Badouzi Fishing Port' })
    .click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await page.getByText('No spots yet').waitFor();
});
