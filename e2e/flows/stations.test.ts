import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { waitForText } from '../support/content';
import { testFlow } from '../support/flow';
import {
  failPanoramaImages,
  getMarker,
  openPanorama,
  waitForPanorama,
} from '../support/panorama';
import { launchOnboardedApp } from '../support/preview';

/** In the first view the Stevenson screen is right of the centre, at x = 242. */
const SCREEN_NUMBER = 1;

async function waitForScreenMarker(
  page: Page,
  minX: number,
  maxX: number,
): Promise<void> {
  const marker = await getMarker(page, SCREEN_NUMBER).elementHandle();
  const frame = await marker?.ownerFrame();
  assert.ok(marker && frame, 'The marker is not rendered');
  await frame.waitForFunction(
    ([element, min, max]) => {
      const { x, width } = element.getBoundingClientRect();
      return x + width / 2 > min && x + width / 2 < max;
    },
    [marker, minX, maxX] as const,
  );
}

testFlow('a visitor finds a station and turns its panorama', async (page) => {
  await launchOnboardedApp(page);
  await page.getByRole('button', { name: /^Stations/ }).click();
  await page.getByRole('searchbox').fill('yushan');
  await page.getByRole('button', { name: /^Yushan Weather Station/ }).click();
  await waitForText(page, 'Nantou County · altitude 3,845 m');
  await page.getByRole('button', { name: 'Open panorama' }).click();
  await waitForPanorama(page);
  await waitForScreenMarker(page, 232, 252);

  await page.mouse.move(300, 600);
  await page.mouse.down();
  await page.mouse.move(150, 600, { steps: 5 });

  await waitForScreenMarker(page, 60, 120);
});

testFlow('a pinch zooms the panorama', async (page) => {
  await openPanorama(page);
  await waitForPanorama(page);
  const devTools = await page.context().newCDPSession(page);

  for (const [type, offset] of [
    ['touchStart', 20],
    ['touchMove', 80],
    ['touchMove', 150],
  ] as const) {
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: 195 - offset, y: 620 },
        { id: 1, x: 195 + offset, y: 620 },
      ],
    });
  }

  await waitForScreenMarker(page, 265, 390);
});

testFlow('turning the phone to the right moves the view', async (page) => {
  await openPanorama(page);
  await waitForPanorama(page);

  await page.getByRole('switch', { name: /moving your phone/ }).click();

  await waitForScreenMarker(page, -1000, 150);
});

testFlow('tapping a hotspot explains its instrument', async (page) => {
  await openPanorama(page);

  await getMarker(page, 2).click();

  await page.getByRole('heading', { name: 'Rain gauge' }).waitFor();
});

testFlow(
  'the page accepts a command in the way that Android delivers it',
  async (page) => {
    await openPanorama(page);
    await waitForPanorama(page);

    await getMarker(page, SCREEN_NUMBER).evaluate(() => {
      const data = JSON.stringify({ type: 'turnBy', yawDeg: 8, pitchDeg: 0 });
      document.dispatchEvent(new MessageEvent('message', { data }));
    });

    await waitForScreenMarker(page, 190, 200);
  },
);

testFlow(
  'a failed panorama shows the picture and a note until a retry',
  async (page) => {
    await failPanoramaImages(page);
    await openPanorama(page);
    await waitForText(page, "The panorama couldn't load");
    await page.getByRole('img', { name: /^Picture of Yushan/ }).waitFor();

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();

    await waitForPanorama(page);
  },
);
