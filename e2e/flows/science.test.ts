import assert from 'node:assert/strict';
import sharp from 'sharp';
import { waitForText } from '../support/content';
import { testFlow } from '../support/flow';
import { launchApp, launchOnboardedApp, navigate } from '../support/preview';

testFlow('a family reads and shares an article', async (page) => {
  await launchOnboardedApp(page);
  await page.getByRole('button', { name: /^Science/ }).click();
  await page.getByRole('tab', { name: 'Earthquakes' }).click();
  await page.getByRole('button', { name: /^Drop, cover, hold on/ }).click();
  await page.getByRole('heading', { name: 'Try it together' }).waitFor();

  await page.getByRole('button', { name: 'Share' }).click();

  const handle = await page.waitForFunction(() => {
    const [share] = window.sunisle.systemLog.shares;
    return share && { ...share };
  });
  const { message = '', imageUri = '' } = (await handle.jsonValue()) ?? {};
  const image = Buffer.from(imageUri.replace(/^data:.*?,/, ''), 'base64');
  assert.match(message, /^Drop, cover, hold on\n[^]*Try it together/);
  assert.equal((await sharp(image).metadata()).width, 780);
});

testFlow(
  'an opened article is readable after an offline restart',
  async (page) => {
    await launchOnboardedApp(page);
    await navigate(page, 'Article', { articleId: 'tides' });
    await page.getByRole('heading', { name: 'Sources' }).waitFor();

    await launchApp(page, ['offline']);
    await navigate(page, 'Article', { articleId: 'tides' });

    await waitForText(page, 'This is the copy saved on your phone');
    await page.getByRole('heading', { name: 'Try it together' }).waitFor();
  },
);
