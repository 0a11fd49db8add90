// Renders assets/icon/*.svg into the images of both native projects and of the invitation page.
// Usage: npm run icons
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tabaway/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

// An adaptive icon layer is 108 dp wide, of which a launcher shows the central 72 dp.
const LAYER_DP = 108;
const VISIBLE_DP = 72;
const LEGACY_ICON_DP = 48;
// Android fixes the size of the splash screen's icon. The iOS launch screen uses the same size.
const LAUNCH_MARK_DP = 288;

const RENDER_SCALE = 16;
const SVG_DPI = 72;
const VISIBLE_PIXELS = VISIBLE_DP * RENDER_SCALE;
const MARGIN_PIXELS = ((LAYER_DP - VISIBLE_DP) / 2) * RENDER_SCALE;

function renderLayer(name: string): Promise<Buffer> {
  return sharp(`assets/icon/${name}.svg`, { density: SVG_DPI * RENDER_SCALE })
    .png()
    .toBuffer();
}

function cropVisibleArea(layer: Buffer): Promise<Buffer> {
  const size = { width: VISIBLE_PIXELS, height: VISIBLE_PIXELS };
  return sharp(layer)
    .extract({ left: MARGIN_PIXELS, top: MARGIN_PIXELS, ...size })
    .toBuffer();
}

function roundCorners(icon: Buffer): Promise<Buffer> {
  const mask = `<svg width="${VISIBLE_PIXELS}" height="${VISIBLE_PIXELS}">
    <rect width="100%" height="100%" rx="22%"/>
  </svg>`;
  return sharp(icon)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writePng(image: Sharp, pixelSize: number, path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.resize(pixelSize).png({ compressionLevel: 9 }).toFile(path);
}

async function generateIcons(): Promise<void> {
  const background = await renderLayer('background');
  const mark = await renderLayer('mark');
  const croppedMark = await cropVisibleArea(mark);
  const icon = await sharp(await cropVisibleArea(background))
    .composite([{ input: croppedMark }])
    .toBuffer();
  const roundedIcon = await roundCorners(icon);

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    await writePng(sharp(roundedIcon), LEGACY_ICON_DP * scale, `${prefix}.png`);
    await writePng(sharp(background), LAYER_DP * scale, `${prefix}_background.png`);
    await writePng(sharp(mark), LAYER_DP * scale, `${prefix}_foreground.png`);
  }
  const launchMarkPath = `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_mark.png`;
  await writePng(sharp(mark), LAUNCH_MARK_DP * ANDROID_SCALES.xxhdpi, launchMarkPath);
  await writePng(sharp(icon), 512, 'android/app/src/main/ic_launcher-playstore.png');

  const appIconSet = `${IOS_ASSETS}/AppIcon.appiconset`;
  // App Store Connect rejects a primary icon that has an alpha channel.
  await writePng(sharp(icon).removeAlpha(), 1024, `${appIconSet}/AppIcon.png`);
  await writePng(sharp(croppedMark), 1024, `${appIconSet}/AppIcon-dark.png`);
  for (const scale of IOS_SCALES) {
    const path = `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`;
    await writePng(sharp(mark), LAUNCH_MARK_DP * scale, path);
  }

  await writePng(sharp(icon), 256, 'hosting/public/icon.png');
}

generateIcons();
