import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import {
  deleteArticle,
  logInAsEditor,
  publishArticle,
  removePanorama,
  uploadPanorama,
  type ArticleInput,
} from '../support/console';
import { waitForText } from '../support/content';
import { testFlow } from '../support/flow';
import { getMarkers } from '../support/panorama';
import {
  createPage,
  launchOnboardedApp,
  navigate,
  refreshScreen,
} from '../support/preview';

const STATION_ID = '467650';
const ARTICLE: ArticleInput = {
  id: `sea-fog-${Date.now()}`,
  categoryLabel: 'Marine',
  title: { 'zh-TW': '海霧怎麼來的？', en: 'How sea fog forms' },
  summary: { 'zh-TW': '暖空氣遇上冷海水。', en: 'Warm air meets a cold sea.' },
  body: {
    'zh-TW': '## 春天的馬祖\n\n水氣凝結成霧。',
    en: '## Spring in Matsu\n\nVapour condenses. <b>This stays text.</b>',
  },
};

/** A second page, so that the app keeps running while the editor works. */
async function openConsole(appPage: Page): Promise<Page> {
  const browser = appPage.context().browser();
  assert.ok(browser, 'The page has no browser');
  const consolePage = await createPage(browser);
  await logInAsEditor(consolePage);
  return consolePage;
}

testFlow(
  'a running app shows an article from its publication to its deletion',
  async (page) => {
    await launchOnboardedApp(page);
    const consolePage = await openConsole(page);

    await publishArticle(consolePage, ARTICLE);
    try {
      await page.getByRole('button', { name: /^Science/ }).click();
      await page.getByRole('tab', { name: 'Marine' }).click();
      await page.getByRole('button', { name: /^How sea fog forms/ }).click();
      await page.getByRole('heading', { name: 'Spring in Matsu' }).waitFor();
      await waitForText(page, '<b>This stays text.</b>');
    } finally {
      await deleteArticle(consolePage, ARTICLE.id);
    }

    await refreshScreen(page);
    await waitForText(page, 'No longer available');
  },
);

testFlow(
  'an uploaded panorama replaces the illustration, its label and its hotspots',
  async (page) => {
    await launchOnboardedApp(page);
    await navigate(page, 'StationDetail', { stationId: STATION_ID });
    await page.getByRole('heading', { name: 'History' }).waitFor();
    const consolePage = await openConsole(page);

    await uploadPanorama(consolePage, STATION_ID);
    try {
      const upload = page.waitForResponse(/\/media\/uploads\//);
      await page.getByRole('button', { name: 'Open panorama' }).click();
      await waitForText(page, 'Swipe to look around. Pinch to zoom.');

      assert.equal((await upload).status(), 200);
      assert.equal(await page.getByText('not the real site').count(), 0);
      assert.equal(await getMarkers(page).count(), 0);
    } finally {
      await removePanorama(consolePage, STATION_ID);
    }
  },
);
