// Renders every SVG of one illustration directory, large and as a thumbnail on each background of the app.
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { getAssetPath, listAssetNames, listDirectoryNames } from './illustrationFiles';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

const THEMES = [
  { name: 'light', backgroundColor: '#F7F3E8', textColor: '#22271D' },
  { name: 'dark', backgroundColor: '#141813', textColor: '#F1F2E9' },
];
/** The planner's disc, the light and dark tiles, and the bed's soil. */
const THUMBNAIL_BACKGROUND_COLORS = ['#F5EDD6', '#E7EDD8', '#2B3627', '#5B4130'];

const COLUMN_COUNT = 9;
const GAP = 12;
const LABEL_HEIGHT = 16;
const THUMBNAIL_SIZE = 32;
const THUMBNAIL_PADDING = 4;
const TILE_SIZE = THUMBNAIL_SIZE + 2 * THUMBNAIL_PADDING;
const PREVIEW_SIZE = TILE_SIZE * THUMBNAIL_BACKGROUND_COLORS.length;
const CELL_WIDTH = PREVIEW_SIZE + GAP;
const CELL_HEIGHT = PREVIEW_SIZE + TILE_SIZE + LABEL_HEIGHT + GAP;

function drawAsset(svg: string, size: number, offset = 0): string {
  return `<svg x="${offset}" y="${offset}" width="${size}" height="${size}">${svg}</svg>`;
}

function drawCell(directoryName: string, assetName: string, textColor: string): string {
  const svg = readFileSync(getAssetPath(directoryName, assetName), 'utf8');
  const thumbnails = THUMBNAIL_BACKGROUND_COLORS.map(
    (color, index) => `<g transform="translate(${index * TILE_SIZE} ${PREVIEW_SIZE})">
      <rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${color}"/>
      ${drawAsset(svg, THUMBNAIL_SIZE, THUMBNAIL_PADDING)}
    </g>`,
  );
  const label = `<text y="${CELL_HEIGHT - GAP}" font-family="sans-serif" font-size="14" fill="${textColor}">${assetName}</text>`;
  return [drawAsset(svg, PREVIEW_SIZE), ...thumbnails, label].join('');
}

function drawSheet(directoryName: string, textColor: string): string {
  const cells = listAssetNames(directoryName).map((assetName, index) => {
    const left = GAP + (index % COLUMN_COUNT) * CELL_WIDTH;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    return `<g transform="translate(${left} ${top})">${drawCell(directoryName, assetName, textColor)}</g>`;
  });
  const width = GAP + COLUMN_COUNT * CELL_WIDTH;
  const height = GAP + Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
}

const directoryName = process.argv[2] ?? '';
if (!listDirectoryNames().includes(directoryName)) {
  console.error(`Usage: npm run contact-sheet -- ${listDirectoryNames().join('|')}`);
  process.exit(1);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, backgroundColor, textColor } of THEMES) {
  const outputPath = join(OUTPUT_DIRECTORY, `contact-sheet-${directoryName}-${name}.png`);
  await sharp(Buffer.from(drawSheet(directoryName, textColor)))
    .flatten({ background: backgroundColor })
    .toFile(outputPath);
  console.log(outputPath);
}
