import type { Locator, Page } from 'playwright-core';
import { launchOnboardedApp, navigate } from './preview';

export const YUSHAN_ID = '467550';

/** The hint appears once the image has loaded. */
export async function waitForPanorama(page: Page): Promise<void> {
  await page.getByText(/^Swipe to look around/).waitFor();
}

export async function openPanorama(
  page: Page,
  stationId = YUSHAN_ID,
): Promise<void> {
  await launchOnboardedApp(page);
  await navigate(page, 'Panorama', { stationId });
}

export function getMarkers(page: Page): Locator {
  return page.frameLocator('iframe').locator('.hotspot span');
}

export function getMarker(page: Page, number: number): Locator {
  return getMarkers(page).getByText(String(number), { exact: true });
}

export async function failPanoramaImages(page: Page): Promise<void> {
  await page.route('**/panoramas/*', (route) =>
    route.fulfill({
      status: 404,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
