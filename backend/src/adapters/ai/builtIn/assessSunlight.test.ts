import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createSpotPhoto } from '../../../../test/spotPhotos';
import { assessSunlight } from './assessSunlight';

it.each([
  ['sunWithShadows', 'direct'],
  ['openSun', 'direct'],
  ['sunThroughTree', 'dappled'],
  ['shadeUnderBlueSky', 'diffuse'],
  ['overcast', 'diffuse'],
  ['overcastPavingAndSoil', 'diffuse'],
  ['night', 'unusable'],
  ['overexposed', 'unusable'],
])('classifies the scene %s as %s', async (sceneName, expectedLight) => {
  const { photoLights } = await assessSunlight({ photos: [await createSpotPhoto(sceneName)] });

  expect(photoLights).toEqual([expectedLight]);
});

it('finds shadows in a single-channel photo', async () => {
  const photo = await sharp(await createSpotPhoto('sunWithShadows'))
    .toColourspace('b-w')
    .toBuffer();

  expect((await assessSunlight({ photos: [photo] })).photoLights).toEqual(['direct']);
});
