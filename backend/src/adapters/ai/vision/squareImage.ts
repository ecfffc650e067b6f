import sharp from 'sharp';

export const CHANNEL_COUNT = 3;
const MAXIMUM_SIDE_PIXELS = 256;

export interface SquareImage {
  side: number;
  /** Interleaved RGB bytes, row by row. */
  pixels: Buffer;
}

/** A small photo keeps its size, because enlarging it would blur it. */
export async function decodeCentreSquare(photo: Buffer): Promise<SquareImage> {
  const decoder = sharp(photo);
  const { width, height } = await decoder.metadata();
  const side = Math.min(width, height, MAXIMUM_SIDE_PIXELS);
  return {
    side,
    pixels: await decoder.resize(side, side).removeAlpha().toColourspace('srgb').raw().toBuffer(),
  };
}

export async function resizeSquare(image: SquareImage, side: number): Promise<SquareImage> {
  const raw = { width: image.side, height: image.side, channels: CHANNEL_COUNT } as const;
  return { side, pixels: await sharp(image.pixels, { raw }).resize(side).raw().toBuffer() };
}

/** Returns one byte for each pixel. */
export function mapPixels(
  { side, pixels }: SquareImage,
  convertColor: (red: number, green: number, blue: number) => number,
): Uint8Array {
  const values = new Uint8Array(side * side);
  for (let index = 0; index < values.length; index++) {
    const offset = index * CHANNEL_COUNT;
    values[index] = convertColor(pixels[offset] ?? 0, pixels[offset + 1] ?? 0, pixels[offset + 2] ?? 0);
  }
  return values;
}
