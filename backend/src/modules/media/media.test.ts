import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@plotling/core/dates/durations';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBed, getSuccessBody, uploadPhoto } from '../../../test/gardenFixtures';
import { buildAnalysis } from '../../../test/photoFixtures';
import { setUpTestApp } from '../../../test/testApp';
import { deleteUnreferencedMedia } from './mediaJobs';

const aiProvider = {
  analysePlantPhoto: async () => buildAnalysis(),
  assessSunlight: async () => ({ photoLights: [] }),
  answerQuestion: async () => ({ verdict: 'A slug.', text: 'Pick it off.', sources: [] }),
};
const testApp = setUpTestApp(() => ({ dependencies: { aiProvider } }));
let user;

beforeEach(async () => {
  user = await testApp.createUser({ tier: 'grower' });
});

const createImage = (width = 80, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } }).jpeg();
const storeImage = async (image, id) =>
  getSuccessBody(await uploadPhoto(user, await image.toBuffer(), id)).key;
const readMetadata = async (path) => sharp(getSuccessBody(await user.get(`/media/${path}`))).metadata();

describe('upload', () => {
  it('rotates a photo with EXIF orientation 6 upright', async () => {
    const key = await storeImage(createImage(80, 40).withMetadata({ orientation: 6 }));

    expect(await readMetadata(key)).toMatchObject({ width: 40, height: 80 });
  });

  it('strips GPS tags', async () => {
    const key = await storeImage(
      createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '44/1 58/1 0/1' } }),
    );

    expect((await readMetadata(key)).exif).toBeUndefined();
  });

  it('makes a JPEG thumbnail of a PNG', async () => {
    const key = await storeImage(createImage(1000, 500).png());

    expect(await readMetadata(`${key}?size=thumbnail`)).toMatchObject({ format: 'jpeg', width: 400 });
  });

  it('keeps the first file when an id is repeated', async () => {
    const key = await storeImage(createImage(80, 40));

    expect(await storeImage(createImage(20, 20), key)).toBe(key);
    expect((await readMetadata(key)).width).toBe(80);
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', async () => (await createImage(800, 800).toBuffer()).subarray(0, 1500)],
  ])('refuses %s', async (_name, createFile) => {
    expect(await uploadPhoto(user, await createFile())).toMatchObject({
      status: 400,
      body: { code: 'invalid_image' },
    });
  });

  it.each([
    ['10 MB', async () => Buffer.alloc(10 * 1024 ** 2 + 1)],
    ['40 megapixels', () => createImage(8000, 5001).toBuffer()],
  ])('refuses more than %s', async (_name, createFile) => {
    expect(await uploadPhoto(user, await createFile())).toMatchObject({
      status: 413,
      body: { code: 'too_large' },
    });
  });

  it('refuses a request without a file', async () => {
    expect((await user.post('/media', { id: randomUUID() })).status).toBe(400);
  });
});

describe('ownership', () => {
  it('requires a session', async () => {
    expect((await testApp.guest.get(`/media/${await storeImage(createImage())}`)).status).toBe(401);
  });

  it('hides a photo from another user', async () => {
    const otherUser = await testApp.createUser();

    expect((await otherUser.get(`/media/${await storeImage(createImage())}`)).status).toBe(404);
  });

  it("refuses an upload with another user's key", async () => {
    const otherUser = await testApp.createUser();
    const key = await storeImage(createImage());

    expect((await uploadPhoto(otherUser, await createImage().toBuffer(), key)).status).toBe(404);
  });
});

describe('deleteUnreferencedMedia', () => {
  async function runJobAfterDays(dayCount) {
    testApp.advanceClock(dayCount * DAY_MS);
    await deleteUnreferencedMedia(testApp.dependencies);
  }

  async function attachToPlant(key) {
    const { plants } = await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' });
    return user.post('/ai/plant-photo', {
      id: key,
      plantId: plants[0].id,
      key,
      takenAt: '2027-05-11T09:00:00Z',
    });
  }

  it('deletes the row and files after 7 days', async () => {
    const key = await storeImage(createImage());

    await runJobAfterDays(7.1);

    expect((await user.get(`/media/${key}`)).status).toBe(404);
    await expect(testApp.dependencies.mediaStore.readImage({ userId: user.id, key }, 'full')).rejects.toThrow(
      'ENOENT',
    );
  });

  it('keeps a newer file', async () => {
    const key = await storeImage(createImage());

    await runJobAfterDays(6.9);

    expect((await user.get(`/media/${key}`)).status).toBe(200);
  });

  it.each([
    ['plant photo', attachToPlant],
    ['spot assessment', (key) => user.post('/ai/sun', { photoKeys: [key], observedSunHours: 6 })],
    ['coach message', (key) => user.post('/ai/coach', { id: key, text: 'What is this?', photoKey: key })],
  ])('keeps the file of a %s', async (_name, createReference) => {
    const key = await storeImage(createImage());
    getSuccessBody(await createReference(key));

    await runJobAfterDays(30);

    expect((await user.get(`/media/${key}`)).status).toBe(200);
  });
});
