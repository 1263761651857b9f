import assert from 'node:assert/strict';
import { testFlow } from '../support/flow';
import { launchOnboardedApp, navigate } from '../support/preview';

testFlow(
  'a user without location picks a district and calls a clinic',
  async (page) => {
    await launchOnboardedApp(page, ['locationDenied']);
    await page.getByRole('button', { name: /^Health/ }).click();
    await page.getByRole('button', { name: /^Medical map/ }).click();
    await page.getByRole('searchbox').fill('左營');
    await page.getByRole('button', { name: /^Zuoying/ }).click();
    await page.getByRole('button', { name: 'Show all' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Call 範例診所/ })
      .first()
      .click();

    assert.deepEqual(
      await page.evaluate(() => [...window.sunisle.systemLog.openedUrls]),
      ['tel:020000'],
    );
  },
);

testFlow(
  'dragging the list up opens the sheet, and dragging it down closes it',
  async (page) => {
    async function dragVertically(startY: number, endY: number): Promise<void> {
      await page.mouse.move(195, startY);
      await page.mouse.down();
      await page.mouse.move(195, endY, { steps: 5 });
      await page.mouse.up();
    }
    await launchOnboardedApp(page);
    await navigate(page, 'MedicalMap');
    const title = await page
      .getByRole('heading', { name: /within 5\skm/ })
      .boundingBox();
    assert.ok(title);

    await dragVertically(title.y, title.y - 100);
    const handle = page.getByTestId('DraggableView');
    await handle.hover();
    const handleBox = await handle.boundingBox();
    assert.ok(handleBox);
    await dragVertically(handleBox.y + 5, handleBox.y + 200);

    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  },
);

testFlow(
  'a care reminder reaches the share sheet as an image with text',
  async (page) => {
    await launchOnboardedApp(page);
    await navigate(page, 'Health');
    await page.getByRole('button', { name: 'Share a tip or reminder' }).click();
    await page.getByRole('tab', { name: 'Care reminder' }).click();
    await page.getByLabel('Their name (optional)').fill('阿嬤');
    await page.getByRole('button', { name: 'Share card' }).click();
    await page.waitForFunction(
      () => window.sunisle.systemLog.shares.length > 0,
    );

    const share = await page.evaluate(() => window.sunisle.systemLog.shares[0]);
    assert.match(share?.message ?? '', /^Take care, 阿嬤\nDa'an, Taipei/);
    assert.match(share?.imageUri ?? '', /^data:image\/png/);
  },
);
