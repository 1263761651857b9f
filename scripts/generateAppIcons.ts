// Renders src/assets/brand/icon.svg to the launcher icons and splash logos.
// Usage: npx tsx scripts/generateAppIcons.ts
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ICON_FILE = 'src/assets/brand/icon.svg';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sunisle/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

const APP_STORE_ICON_PX = 1024;
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const ADAPTIVE_VIEW_BOX = '-180 -180 1080 1080';
const SPLASH_LOGO_DP = 128;
const ANDROID_SPLASH_CANVAS_DP = 288;

function renderSquare(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg), { density: 144 }).resize(sizePx);
}

function renderDisc(svg: string, sizePx: number, paddingPx = 0): Sharp {
  const radius = sizePx / 2;
  const canvasPx = sizePx + 2 * paddingPx;
  const mask = `<svg width="${canvasPx}" height="${canvasPx}"><circle cx="50%" cy="50%" r="${radius}"/></svg>`;
  return renderSquare(svg, sizePx)
    .extend({
      top: paddingPx,
      right: paddingPx,
      bottom: paddingPx,
      left: paddingPx,
    })
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function writePng(image: Sharp, file: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

async function writeAndroidImages(svg: string): Promise<void> {
  const adaptiveSvg = svg.replace(
    /viewBox="[^"]+"/,
    `viewBox="${ADAPTIVE_VIEW_BOX}"`,
  );
  const splashPaddingDp = (ANDROID_SPLASH_CANVAS_DP - SPLASH_LOGO_DP) / 2;
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      renderDisc(svg, LEGACY_ICON_DP * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writePng(
      renderSquare(adaptiveSvg, ADAPTIVE_ICON_DP * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writePng(
      renderDisc(svg, SPLASH_LOGO_DP * scale, splashPaddingDp * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`,
    );
  }
}

async function writeIosImages(svg: string): Promise<void> {
  // App Store Connect rejects an icon with an alpha channel.
  await writePng(
    renderSquare(svg, APP_STORE_ICON_PX).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderDisc(svg, SPLASH_LOGO_DP * scale),
      `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

async function main(): Promise<void> {
  const svg = await readFile(ICON_FILE, 'utf8');
  await writeAndroidImages(svg);
  await writeIosImages(svg);
}

void main();
