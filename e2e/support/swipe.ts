import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

/** Drags from the middle of `target` to its left edge. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  assert.ok(box, 'The swipe target is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + 1, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}
