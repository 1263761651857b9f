import type { Page } from 'playwright-core';
import type { Scenario } from '../../dev/scenarios';
import { cacheBothLanguages, goOffline, waitForText } from '../support/content';
import {
  editResponses,
  holdResponses,
  launchOnboardedApp,
  navigate,
} from '../support/preview';
import type { Scene } from '../support/scene';

const ARTICLE_ID = 'heat-illness';

async function openScience(
  page: Page,
  scenarios: Scenario[] = [],
): Promise<void> {
  await launchOnboardedApp(page, scenarios);
  await navigate(page, 'Science');
}

async function openArticle(page: Page, articleId = ARTICLE_ID): Promise<void> {
  await launchOnboardedApp(page);
  await navigate(page, 'Article', { articleId });
}

export const scenes: Scene[] = [
  {
    name: 'science-filled',
    async prepare(page) {
      await openScience(page);
      await cacheBothLanguages(page);
    },
  },
  {
    name: 'science-education',
    async prepare(page) {
      await launchOnboardedApp(page);
      await navigate(page, 'Science', { category: 'health' });
      await cacheBothLanguages(page);
    },
  },
  {
    name: 'science-loading',
    async prepare(page) {
      await holdResponses(page, '/articles');
      await openScience(page);
    },
  },
  {
    name: 'science-empty',
    async prepare(page) {
      await editResponses(page, '/articles', () => []);
      await openScience(page);
      await cacheBothLanguages(page);
    },
  },
  {
    name: 'science-offline',
    async prepare(page) {
      await page.route('**/media/**', (route) => route.abort());
      await openScience(page);
      await goOffline(page);
    },
  },
  { name: 'science-error', prepare: (page) => openScience(page, ['offline']) },
  {
    name: 'article-filled',
    height: 2600,
    async prepare(page) {
      await openArticle(page);
      await cacheBothLanguages(page);
    },
  },
  {
    name: 'article-loading',
    async prepare(page) {
      await holdResponses(page, `/articles/${ARTICLE_ID}`);
      await openArticle(page);
    },
  },
  {
    name: 'article-offline',
    async prepare(page) {
      await page.route('**/media/**', (route) => route.abort());
      await openArticle(page);
      await goOffline(page);
    },
  },
  {
    name: 'article-error',
    async prepare(page) {
      await openScience(page);
      await goOffline(page);
      await navigate(page, 'Article', { articleId: ARTICLE_ID });
    },
  },
  {
    name: 'article-removed',
    async prepare(page) {
      await openArticle(page, 'deleted-article');
      await waitForText(page, 'No longer available');
    },
  },
];
