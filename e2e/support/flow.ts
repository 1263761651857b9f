import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { launchBrowser } from './browser';
import { createPage } from './preview';

/** A test with a page of its own. An uncaught error in the page fails it. */
export function testFlow(
  name: string,
  run: (page: Page) => Promise<void>,
): void {
  test(name, async () => {
    const browser = await launchBrowser();
    try {
      const page = await createPage(browser);
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await run(page);
      assert.deepEqual(pageErrors, []);
    } finally {
      await browser.close();
    }
  });
}
