import type { Page } from 'playwright-core';
import sharp from 'sharp';
import type { LocalizedText } from '../../src/domain/language';
import { getApiUrl } from './preview';

/** Created by server/dev/accounts.py. */
const TEST_EDITOR = {
  email: 'editor@example.com',
  password: 'sunisle-dev-password',
};

const LANGUAGE_SECTIONS = [
  ['zh-TW', 'Traditional Chinese'],
  ['en', 'English'],
] as const;

export interface ArticleInput {
  id: string;
  categoryLabel: string;
  title: LocalizedText;
  summary: LocalizedText;
  body: LocalizedText;
}

async function createImageFile(width: number, height: number) {
  const buffer = await sharp({
    create: { width, height, channels: 3, background: 'steelblue' },
  })
    .jpeg()
    .toBuffer();
  return { name: 'upload.jpg', mimeType: 'image/jpeg', buffer };
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function waitForNotice(page: Page, text: string): Promise<void> {
  await page.getByRole('status').getByText(text).waitFor();
}

export async function logInAsEditor(page: Page): Promise<void> {
  await page.goto(`${getApiUrl()}/console`);
  await page.getByLabel('Email').fill(TEST_EDITOR.email);
  await page.getByLabel('Password').fill(TEST_EDITOR.password);
  await clickButton(page, 'Log in');
  await page.getByRole('heading', { name: 'Articles', level: 1 }).waitFor();
}

/** Leaves the page on the article's form. */
export async function publishArticle(
  page: Page,
  article: ArticleInput,
): Promise<void> {
  await page.goto(`${getApiUrl()}/console/articles`);
  await page.getByRole('link', { name: 'New article' }).click();
  await page.getByLabel('Short name').fill(article.id);
  await page
    .getByLabel('Category')
    .selectOption({ label: article.categoryLabel });
  await page
    .getByLabel('Cover image')
    .setInputFiles(await createImageFile(1200, 750));
  for (const [language, name] of LANGUAGE_SECTIONS) {
    const section = page.getByRole('region', { name });
    await section.getByLabel('Title').fill(article.title[language]);
    await section.getByLabel('Summary').fill(article.summary[language]);
    await section.getByLabel('Text').fill(article.body[language]);
  }
  await clickButton(page, 'Publish');
  await waitForNotice(page, 'Saved and published');
}

export async function deleteArticle(
  page: Page,
  articleId: string,
): Promise<void> {
  await page.goto(`${getApiUrl()}/console/articles/${articleId}`);
  await clickButton(page, 'Delete article');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete article' })
    .click();
  await waitForNotice(page, 'The article is deleted.');
}

export async function openStationForm(
  page: Page,
  stationId: string,
): Promise<void> {
  await page.goto(`${getApiUrl()}/console/stations/${stationId}`);
}

export async function saveChanges(page: Page): Promise<void> {
  await Promise.all([
    page.waitForEvent('load'),
    clickButton(page, 'Save changes'),
  ]);
  await waitForNotice(page, 'Saved and published');
}

export async function uploadPanorama(
  page: Page,
  stationId: string,
): Promise<void> {
  await openStationForm(page, stationId);
  await page
    .getByLabel('360° panorama')
    .setInputFiles(await createImageFile(6000, 3000));
  await saveChanges(page);
}

export async function removePanorama(
  page: Page,
  stationId: string,
): Promise<void> {
  await openStationForm(page, stationId);
  await page.getByLabel('Remove the panorama').check();
  await saveChanges(page);
}
