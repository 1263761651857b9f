import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import sharp from 'sharp';
import { runScript } from '../dev/stack';
import type { Settings } from '../src/domain/settings';
import { launchBrowser } from './support/browser';
import { createPage } from './support/preview';
import type { Scene } from './support/scene';
import { runWithStack } from './support/temporaryStack';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');
const SETTLE_DELAY_MS = 500;
const SHEET_GAP = 16;

type Variant = Pick<Settings, 'language' | 'appearance' | 'textSize'> & {
  width: number;
};

/** Each value of each dimension at least once. */
const QUICK_VARIANTS: Variant[] = [
  { language: 'zh-TW', appearance: 'light', textSize: 'standard', width: 390 },
  { language: 'en', appearance: 'dark', textSize: 'standard', width: 390 },
  { language: 'en', appearance: 'light', textSize: 'standard', width: 320 },
  { language: 'en', appearance: 'light', textSize: 'largest', width: 320 },
];

const ALL_VARIANTS: Variant[] = (['zh-TW', 'en'] as const).flatMap(
  (language) => [
    ...(['light', 'dark'] as const).flatMap((appearance) =>
      [390, 320].map((width): Variant => ({
        language,
        appearance,
        textSize: 'standard',
        width,
      })),
    ),
    { language, appearance: 'light', textSize: 'largest', width: 320 },
  ],
);

async function captureVariant(
  page: Page,
  scene: Scene,
  { width, ...settings }: Variant,
): Promise<Buffer> {
  await page.setViewportSize({ width, height: scene.height ?? 844 });
  await page.evaluate(
    (changes) => window.sunisle.stores.settings.update(changes),
    settings,
  );
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const fileName = `${[...Object.values(settings), width].join('-')}.png`;
  const image = await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, scene.name, fileName),
  });
  return sharp(image).resize({ width }).toBuffer();
}

async function captureScene(
  browser: Browser,
  scene: Scene,
  variants: Variant[],
): Promise<void> {
  const page = await createPage(browser);
  page.on('pageerror', (error) =>
    console.error(`${scene.name}: ${error.message}`),
  );
  try {
    await scene.prepare(page);
    const images: Buffer[] = [];
    for (const variant of variants) {
      images.push(await captureVariant(page, scene, variant));
    }
    const sheetFile = path.join(OUTPUT_DIRECTORY, `${scene.name}.png`);
    await sharp(images, {
      join: { across: images.length, shim: SHEET_GAP, background: '#888888' },
    }).toFile(sheetFile);
    console.log(path.relative(process.cwd(), sheetFile));
  } finally {
    await page.context().close();
  }
}

/** Usage: npm run screenshots -- [--quick] [SCENE_NAME_PREFIX...] */
runScript(() =>
  runWithStack(async () => {
    const { values, positionals: prefixes } = parseArgs({
      options: { quick: { type: 'boolean' } },
      allowPositionals: true,
    });
    const scenes = readdirSync(SCENE_DIRECTORY)
      .flatMap(
        (file): Scene[] => require(path.join(SCENE_DIRECTORY, file)).scenes,
      )
      .filter(
        ({ name }) =>
          prefixes.length === 0 ||
          prefixes.some((prefix) => name.startsWith(prefix)),
      );
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    const browser = await launchBrowser();
    let failureCount = 0;
    for (const scene of scenes) {
      await captureScene(
        browser,
        scene,
        values.quick ? QUICK_VARIANTS : ALL_VARIANTS,
      ).catch((error: Error) => {
        failureCount += 1;
        console.error(`${scene.name} failed: ${error.message}`);
      });
    }
    await browser.close();
    return failureCount === 0 ? 0 : 1;
  }),
);
