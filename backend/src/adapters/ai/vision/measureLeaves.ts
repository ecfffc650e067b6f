import type { LeafMeasurements } from '@plotling/core/photos/assessPlantHealth';
import { mapPixels, type SquareImage } from './squareImage';

const BACKGROUND = 0;
const GREEN = 1;
const YELLOW = 2;
const VISITED = 3;

const YELLOW_HUE_DEGREES = 46;
const GREEN_HUE_DEGREES = 64;
const MINIMUM_LEAF_CHROMA = 12;
const MINIMUM_YELLOW_CHROMA = 80;

const MINIMUM_HOLE_SHARE = 0.0004;
const MAXIMUM_HOLE_SHARE = 0.01;
/** The area of a region relative to its bounding square. A circle has 0.79, and gaps between leaves have less. */
const MINIMUM_HOLE_COMPACTNESS = 0.5;

function classifyColor(red: number, green: number, blue: number): number {
  const chroma = Math.max(red, green) - Math.min(red, blue);
  if (blue >= green || chroma < MINIMUM_LEAF_CHROMA) return BACKGROUND;
  const hueDegrees = 60 * (red > green ? (green - blue) / chroma : 2 + (blue - red) / chroma);
  if (hueDegrees >= GREEN_HUE_DEGREES) return GREEN;
  return hueDegrees >= YELLOW_HUE_DEGREES && chroma >= MINIMUM_YELLOW_CHROMA ? YELLOW : BACKGROUND;
}

interface Region {
  area: number;
  longestSide: number;
  touchesBorder: boolean;
}

/** Flood-fills the background region at `startIndex` with `VISITED`. */
function fillRegion(mask: Uint8Array, side: number, startIndex: number): Region {
  const stack: number[] = [];
  let [left, top, right, bottom, area] = [side, side, 0, 0, 0];

  function visitPixel(index: number): void {
    if (mask[index] !== BACKGROUND) return;
    mask[index] = VISITED;
    stack.push(index);
  }

  visitPixel(startIndex);
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % side;
    const y = (index - x) / side;
    area++;
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
    if (x > 0) visitPixel(index - 1);
    if (x < side - 1) visitPixel(index + 1);
    if (y > 0) visitPixel(index - side);
    if (y < side - 1) visitPixel(index + side);
  }
  return {
    area,
    longestSide: Math.max(right - left, bottom - top) + 1,
    touchesBorder: Math.min(left, top) === 0 || Math.max(right, bottom) === side - 1,
  };
}

function isHole({ area, longestSide, touchesBorder }: Region, imageArea: number): boolean {
  const share = area / imageArea;
  const isCompact = area / longestSide ** 2 >= MINIMUM_HOLE_COMPACTNESS;
  return !touchesBorder && isCompact && share >= MINIMUM_HOLE_SHARE && share <= MAXIMUM_HOLE_SHARE;
}

export function measureLeaves(image: SquareImage): LeafMeasurements {
  const mask = mapPixels(image, classifyColor);
  let [greenCount, yellowCount, holeCount] = [0, 0, 0];
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === GREEN) greenCount++;
    if (mask[index] === YELLOW) yellowCount++;
    if (mask[index] === BACKGROUND && isHole(fillRegion(mask, image.side, index), mask.length)) holeCount++;
  }
  const leafCount = greenCount + yellowCount;
  return {
    leafCover: leafCount / mask.length,
    yellowShare: leafCount === 0 ? 0 : yellowCount / leafCount,
    holeCount,
  };
}
