import type { Page } from 'playwright-core';
import { refreshScreen, setScenario } from './preview';

export async function waitForText(
  page: Page,
  text: string | RegExp,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Opens the current screen in Chinese too, so that a scene's variants need no request. */
export async function cacheBothLanguages(page: Page): Promise<void> {
  for (const language of ['zh-TW', 'en'] as const) {
    await page.evaluate(async (value) => {
      const { settings, remoteCaches } = window.sunisle.stores;
      await settings.update({ language: value });
      await new Promise(requestAnimationFrame);
      await Promise.all(remoteCaches.map((cache) => cache.refreshWatched()));
    }, language);
  }
}

export async function goOffline(page: Page): Promise<void> {
  await cacheBothLanguages(page);
  await setScenario(page, 'offline');
  await refreshScreen(page);
}
