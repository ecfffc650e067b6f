import { isGrowthAnomaly } from '@plotling/core/alerts/anomaly';
import type { PlantPhoto, PlantPhotoInput } from '@plotling/core/contracts/plantPhotos';
import { getInstantDate, getIsoWeekKey } from '@plotling/core/dates/localDate';
import { getXpSourceKey, XP_AWARDS } from '@plotling/core/progress/xp';
import { callAiProvider } from '../../adapters/ai/callAiProvider';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireRecord } from '../../http/apiError';
import { assertNotFuture } from '../../time/assertNotFuture';
import { publishGardenEvent } from '../events/publishGardenEvent';
import { readPhoto, requireOwnMediaFile } from '../media/mediaService';
import { requireOwnPlant } from '../plants/plantAccess';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { awardXp } from '../xp/xpService';
import {
  findPlantPhotos,
  replaceWeekPhoto,
  storePlantHealth,
  type PlantPhotoRow,
} from './plantPhotoRepository';

type DatedPhoto = PlantPhotoInput & Pick<PlantPhotoRow, 'localDate' | 'isoWeek'>;
type AnalysedPhoto = DatedPhoto & Pick<PlantPhotoRow, 'score' | 'findings' | 'leafCover'>;

/** Reading needs no tier, so photos stay readable after a downgrade. */
export async function listPlantPhotos(
  user: UserRow,
  plantId: string,
  { database }: Dependencies,
): Promise<PlantPhoto[]> {
  await requireOwnPlant({ database, user }, plantId);
  return findPlantPhotos(database, plantId);
}

/** Returns the stored copy of `photo`, or a later photo of the same week. */
function findSameOrLaterPhoto(storedPhotos: PlantPhotoRow[], photo: DatedPhoto): PlantPhotoRow | undefined {
  return storedPhotos.find(
    ({ id, isoWeek, takenAt }) =>
      id === photo.id || (isoWeek === photo.isoWeek && Date.parse(takenAt) > Date.parse(photo.takenAt)),
  );
}

function selectEarlierPhotos(storedPhotos: PlantPhotoRow[], photo: DatedPhoto): PlantPhotoRow[] {
  return storedPhotos.filter(({ isoWeek }) => isoWeek < photo.isoWeek);
}

async function storeAnalysedPhoto(transaction: UserTransaction, photo: AnalysedPhoto): Promise<PlantPhoto> {
  const { database, user } = transaction;
  // Another request or the media job may have run during the analysis.
  await requireOwnMediaFile(transaction, photo.key);
  const storedPhotos = await findPlantPhotos(database, photo.plantId);
  const existingPhoto = findSameOrLaterPhoto(storedPhotos, photo);
  if (existingPhoto) return existingPhoto;

  const earlierScores = selectEarlierPhotos(storedPhotos, photo).map(({ score }) => score);
  const laterPhotos = storedPhotos.filter(({ isoWeek }) => isoWeek > photo.isoWeek);
  const row = { ...photo, userId: user.id, anomaly: isGrowthAnomaly(photo, earlierScores) };
  const storedPhoto = requireRecord(await replaceWeekPhoto(database, row), 'Plant photo', photo.id);
  if (laterPhotos.length === 0) await storePlantHealth(database, storedPhoto);

  // XP and missions count this id, so a replacement adds to neither.
  const plantWeekId = `${photo.plantId}:${photo.isoWeek}`;
  await awardXp(transaction, {
    sourceKey: getXpSourceKey('weeklyPhoto', plantWeekId),
    amount: XP_AWARDS.weeklyPhoto,
    localDate: photo.localDate,
  });
  const isAnomalyCurrent = [storedPhoto, ...laterPhotos].every(({ anomaly }) => anomaly);
  await publishGardenEvent(transaction, {
    type: 'photoScored',
    photo: { ...storedPhoto, id: plantWeekId, anomaly: isAnomalyCurrent },
    earlierScores,
  });
  return storedPhoto;
}

/** Returns the plant's photo for the week of `input.takenAt`. The analysis runs outside the transaction. */
export async function createPlantPhoto(
  user: UserRow,
  input: PlantPhotoInput,
  dependencies: Dependencies,
): Promise<PlantPhoto> {
  const { database, clock, aiProvider } = dependencies;
  const { cropId } = await requireOwnPlant({ database, user }, input.plantId);
  assertFeature(user, 'growthMonitoring');
  assertNotFuture('takenAt', input.takenAt, clock.getNow());

  const localDate = getInstantDate(input.takenAt);
  const photo = { ...input, localDate, isoWeek: getIsoWeekKey(localDate) };
  const storedPhotos = await findPlantPhotos(database, input.plantId);
  const existingPhoto = findSameOrLaterPhoto(storedPhotos, photo);
  if (existingPhoto) return existingPhoto;

  const jpeg = await readPhoto(user, input.key, 'full', dependencies);
  const earlierLeafCovers = selectEarlierPhotos(storedPhotos, photo).map(({ leafCover }) => leafCover);
  const analysis = await callAiProvider(() =>
    aiProvider.analysePlantPhoto({ photo: jpeg, cropId, earlierLeafCovers }),
  );
  if (!analysis.isUsable) {
    throw new ApiError('unusable_photo', `Photo ${input.key} is ${analysis.retakeReason}`, {
      reason: analysis.retakeReason,
    });
  }
  const { score, findings, leafCover } = analysis;
  return runUserTransaction(user, dependencies, (transaction) =>
    storeAnalysedPhoto(transaction, { ...photo, score, findings, leafCover }),
  );
}
