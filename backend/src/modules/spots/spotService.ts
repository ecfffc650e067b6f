import type { PhotoLight, SpotAssessment, SpotInput } from '@plotling/core/contracts/spots';
import { assessSpot } from '@plotling/core/journey/assessSpot';
import { callAiProvider } from '../../adapters/ai/callAiProvider';
import type { Dependencies } from '../../dependencies';
import { readPhoto } from '../media/mediaService';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { insertSpotAssessment } from './spotRepository';

async function measurePhotoLights(
  user: UserRow,
  photoKeys: string[],
  dependencies: Dependencies,
): Promise<PhotoLight[]> {
  if (photoKeys.length === 0) return [];
  const photos = await Promise.all(photoKeys.map((key) => readPhoto(user, key, 'thumbnail', dependencies)));
  const { photoLights } = await callAiProvider(() => dependencies.aiProvider.assessSunlight({ photos }));
  return photoLights;
}

/** Available on every tier, and not counted as a coach question. */
export async function createSpotAssessment(
  user: UserRow,
  input: SpotInput,
  dependencies: Dependencies,
): Promise<SpotAssessment> {
  const photoLights = await measurePhotoLights(user, input.photoKeys, dependencies);
  return runUserTransaction(user, dependencies, ({ database, now }) =>
    insertSpotAssessment(database, {
      ...input,
      ...assessSpot(input.observedSunHours, photoLights),
      photoLights,
      userId: user.id,
      createdAt: now.toISOString(),
    }),
  );
}
