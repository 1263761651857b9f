import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { components } from '../../src/api/schema';
import {
  clickButton,
  deleteArticle,
  logInAsEditor,
  openStationForm,
  publishArticle,
  removePanorama,
  saveChanges,
  uploadPanorama,
  type ArticleInput,
} from '../support/console';
import { testFlow } from '../support/flow';
import { getApiUrl } from '../support/preview';

const STATION_ID = '467530';
const ARTICLE: ArticleInput = {
  id: `sea-breezes-${Date.now()}`,
  categoryLabel: 'Weather',
  title: { 'zh-TW': '海風從哪裡來？', en: 'Where sea breezes come from' },
  summary: {
    'zh-TW': '白天的風從海上來。',
    en: 'By day the wind blows from the sea.',
  },
  body: {
    'zh-TW': '陸地升溫比海洋快。',
    en: 'Land warms faster than the sea.',
  },
};

async function fetchJson<Body>(page: Page, path: string): Promise<Body> {
  const response = await page.request.get(`${getApiUrl()}${path}`, {
    headers: { 'Accept-Language': 'en' },
    failOnStatusCode: true,
  });
  return response.json();
}

function fetchStation(page: Page): Promise<components['schemas']['Station']> {
  return fetchJson(page, `/stations/${STATION_ID}`);
}

async function fetchActivityTitles(page: Page): Promise<string[]> {
  return (await fetchStation(page)).activities.map(({ title }) => title);
}

testFlow('an editor publishes an article', async (page) => {
  await logInAsEditor(page);

  await publishArticle(page, ARTICLE);

  const article = await fetchJson<components['schemas']['Article']>(
    page,
    `/articles/${ARTICLE.id}`,
  );
  assert.equal(article.title, 'Where sea breezes come from');
  assert.match(article.imageUrls[0] ?? '', /\/media\/uploads\//);
  await deleteArticle(page, ARTICLE.id);
});

testFlow('an editor replaces an illustrated panorama', async (page) => {
  await logInAsEditor(page);

  await uploadPanorama(page, STATION_ID);

  const station = await fetchStation(page);
  const image = await page.request.get(station.panoramaUrl);
  const { width, height } = await sharp(await image.body()).metadata();
  assert.deepEqual([width, height], [4096, 2048]);
  assert.equal(station.isPanoramaIllustration, false);
  assert.deepEqual(station.panoramaHotspots, []);
  await removePanorama(page, STATION_ID);
});

testFlow('an editor adds and removes an activity', async (page) => {
  await logInAsEditor(page);
  await openStationForm(page, STATION_ID);

  await clickButton(page, 'Add an activity');
  await page.getByLabel('Name in Chinese').last().fill('開放日');
  await page.getByLabel('Name in English').last().fill('Open day');
  await page.getByLabel('Description in Chinese').last().fill('參觀觀測坪。');
  await page
    .getByLabel('Description in English')
    .last()
    .fill('See the instruments.');
  await saveChanges(page);
  assert.ok((await fetchActivityTitles(page)).includes('Open day'));

  await page.getByRole('button', { name: 'Remove activity' }).last().click();
  await saveChanges(page);
  assert.ok(!(await fetchActivityTitles(page)).includes('Open day'));
});

testFlow('the console asks before unsaved edits are lost', async (page) => {
  await logInAsEditor(page);
  await openStationForm(page, STATION_ID);
  const historyField = page
    .getByRole('region', { name: 'English' })
    .getByLabel('History');
  await historyField.fill('Unsaved text');
  const dismissal = page
    .waitForEvent('dialog')
    .then((dialog) => dialog.dismiss());

  await page.getByRole('link', { name: 'Feeds' }).click({ noWaitAfter: true });

  await dismissal;
  assert.equal(await historyField.inputValue(), 'Unsaved text');
});
