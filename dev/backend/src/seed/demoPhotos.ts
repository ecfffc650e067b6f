import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Plant } from '@plotling/core/contracts/plants';
import sharp from 'sharp';
import type { DemoSession } from './demoSession';

const CROP_DRAWINGS_DIRECTORY = join(import.meta.dirname, '../../../../mobile/assets/illustrations/crops');
const PHOTO_SIDE_PIXELS = 480;

async function drawPhoto(cropId: string, growthFraction: number): Promise<Blob> {
  const drawing = await sharp(join(CROP_DRAWINGS_DIRECTORY, `${cropId}.svg`))
    .resize(Math.round(PHOTO_SIDE_PIXELS * (0.3 + 0.55 * growthFraction)))
    .toBuffer();
  const jpeg = await sharp({
    create: { width: PHOTO_SIDE_PIXELS, height: PHOTO_SIDE_PIXELS, channels: 3, background: '#6B4E39' },
  })
    .composite([{ input: drawing }])
    .jpeg()
    .toBuffer();
  return new Blob([new Uint8Array(jpeg)]);
}

export async function addWeeklyPhoto(
  session: DemoSession,
  plant: Plant,
  { score, growthFraction }: { score: number; growthFraction: number },
): Promise<void> {
  const form = new FormData();
  form.append('file', await drawPhoto(plant.cropId, growthFraction), 'photo.jpg');
  const { key } = await session.sendRequest<{ key: string }>('POST', '/media', form);
  session.photoScore = score;
  await session.sendRequest('POST', '/ai/plant-photo', {
    id: randomUUID(),
    plantId: plant.id,
    key,
    takenAt: session.getInstant(),
  });
}
