import sharp from 'sharp';

/** Small enough to average away grass and gravel, and large enough to keep cast shadows. */
const SAMPLE_SIDE_PIXELS = 48;
const CHANNEL_COUNT = 3;

/** Sky is looked for in this many rows from the top. */
const MAXIMUM_SKY_ROW_COUNT = 30;
const MINIMUM_SKY_BLUE = 170;
const MAXIMUM_SKY_WARMTH = 0.02;

interface Pixel {
  blue: number;
  /** Rec. 709 luma, from 0 to 255. */
  brightness: number;
  /** From -1 (blue) to 1 (red). */
  warmth: number;
}

type MeanLight = Pick<Pixel, 'brightness' | 'warmth'>;

export interface GroundLight {
  overall: MeanLight;
  bright: MeanLight;
  dark: MeanLight;
  /** The share of the ground in the bright group, from 0 to 1. */
  brightShare: number;
}

function readPixel(data: Buffer, column: number, row: number): Pixel {
  const offset = (row * SAMPLE_SIDE_PIXELS + column) * CHANNEL_COUNT;
  const red = data.readUInt8(offset);
  const green = data.readUInt8(offset + 1);
  const blue = data.readUInt8(offset + 2);
  return {
    blue,
    brightness: 0.2126 * red + 0.7152 * green + 0.0722 * blue,
    warmth: (red - blue) / Math.max(red + blue, 1),
  };
}

function isSkyColor({ blue, warmth }: Pixel): boolean {
  return blue >= MINIMUM_SKY_BLUE && warmth <= MAXIMUM_SKY_WARMTH;
}

/** Omits blue or white sky that touches the top edge, which would otherwise count as sunlit ground. */
function readGroundPixels(data: Buffer): Pixel[] {
  const pixels: Pixel[] = [];
  for (let column = 0; column < SAMPLE_SIDE_PIXELS; column++) {
    let row = 0;
    while (row < MAXIMUM_SKY_ROW_COUNT && isSkyColor(readPixel(data, column, row))) row++;
    for (; row < SAMPLE_SIDE_PIXELS; row++) pixels.push(readPixel(data, column, row));
  }
  return pixels;
}

function getMeanLight(pixels: Pixel[]): MeanLight {
  return {
    brightness: pixels.reduce((sum, { brightness }) => sum + brightness, 0) / pixels.length,
    warmth: pixels.reduce((sum, { warmth }) => sum + warmth, 0) / pixels.length,
  };
}

/** Otsu's method: returns the size of the dark group that maximises the variance between both groups. */
function findDarkPixelCount(sortedPixels: Pixel[]): number {
  const totalSum = getMeanLight(sortedPixels).brightness * sortedPixels.length;
  let bestSplit = { darkCount: 1, variance: 0 };
  let darkSum = 0;
  for (const [index, { brightness }] of sortedPixels.slice(0, -1).entries()) {
    darkSum += brightness;
    const darkCount = index + 1;
    const brightCount = sortedPixels.length - darkCount;
    const meanDifference = (totalSum - darkSum) / brightCount - darkSum / darkCount;
    const variance = darkCount * brightCount * meanDifference ** 2;
    if (variance > bestSplit.variance) bestSplit = { darkCount, variance };
  }
  return bestSplit.darkCount;
}

/** Splits the ground in `photo` into a bright and a dark group, and measures both. */
export async function measureGroundLight(photo: Buffer): Promise<GroundLight> {
  const data = await sharp(photo)
    .resize(SAMPLE_SIDE_PIXELS, SAMPLE_SIDE_PIXELS, { fit: 'fill', kernel: 'linear' })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer();
  const pixels = readGroundPixels(data).sort((first, second) => first.brightness - second.brightness);
  const darkCount = findDarkPixelCount(pixels);
  return {
    overall: getMeanLight(pixels),
    dark: getMeanLight(pixels.slice(0, darkCount)),
    bright: getMeanLight(pixels.slice(darkCount)),
    brightShare: 1 - darkCount / pixels.length,
  };
}
