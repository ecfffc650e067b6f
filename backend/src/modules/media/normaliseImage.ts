import { MAXIMUM_UPLOAD_MEGAPIXELS } from '@plotling/core/contracts/media';
import sharp from 'sharp';
import type { ImageSize } from '../../adapters/media/mediaStore';
import { ApiError } from '../../http/apiError';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE_PIXELS: Record<ImageSize, number> = { full: 1600, thumbnail: 400 };

function throwInvalidImage(cause?: unknown): never {
  throw new ApiError('invalid_image', 'file is not a complete JPEG, PNG or WebP image', { cause });
}

async function readMetadata(image: Buffer): Promise<{ format: string; width: number; height: number }> {
  return sharp(image, { limitInputPixels: false }).metadata();
}

function encodeJpeg(image: Buffer, size: ImageSize): Promise<Buffer> {
  const side = LONGEST_SIDE_PIXELS[size];
  return sharp(image, { failOn: 'error', autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Returns upright JPEGs without metadata. The format is read from the content of `upload`. */
export async function normaliseImage(upload: Buffer): Promise<Record<ImageSize, Buffer>> {
  const { format, width, height } = await readMetadata(upload).catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage();
  if (width * height > MAXIMUM_UPLOAD_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_large',
      `file is ${width} x ${height} pixels; the limit is ${MAXIMUM_UPLOAD_MEGAPIXELS} megapixels`,
    );
  }
  const full = await encodeJpeg(upload, 'full').catch(throwInvalidImage);
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}
