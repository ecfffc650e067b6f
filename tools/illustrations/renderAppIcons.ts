// Renders the PNG files that mobile/app.json references from the logo.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { getAssetPath } from './illustrationFiles';

interface AppIcon {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** Pixels between each edge and the logo's viewBox. */
  padding: number;
  /** Makes the icon opaque. The App Store rejects an icon with an alpha channel. */
  backgroundColor?: string;
  /** Makes every visible pixel white. Android tints such an icon through its alpha channel. */
  isMonochrome?: boolean;
}

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../mobile/assets/brand');
const LOGO_PATH = getAssetPath('scenes', 'logo');
const MAX_CHANNEL_VALUE = 255;

/** Keeps the logo inside Android's safe zone, a circle of 66 dp on a layer of 108 dp. */
const ADAPTIVE_PADDING = 240;

const APP_ICONS: AppIcon[] = [
  { fileName: 'icon.png', size: 1024, padding: 96, backgroundColor: '#F7F3E8' },
  { fileName: 'adaptive-icon.png', size: 1024, padding: ADAPTIVE_PADDING },
  { fileName: 'monochrome-icon.png', size: 1024, padding: ADAPTIVE_PADDING, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 1024, padding: 0 },
  { fileName: 'notification-icon.png', size: 96, padding: 0, isMonochrome: true },
];

async function renderAppIcon({
  fileName,
  size,
  padding,
  backgroundColor,
  isMonochrome,
}: AppIcon): Promise<void> {
  const paddedLogo = await sharp(LOGO_PATH)
    .resize(size - 2 * padding)
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: 'transparent' })
    .toBuffer();
  const image = sharp(paddedLogo);
  if (backgroundColor) image.flatten({ background: backgroundColor });
  if (isMonochrome) image.linear(0, MAX_CHANNEL_VALUE);
  await image.toFile(join(OUTPUT_DIRECTORY, fileName));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(APP_ICONS.map(renderAppIcon));
