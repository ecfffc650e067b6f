import { randomUUID } from 'node:crypto';
import { getIsoWeekKey } from '@plotling/core/dates/localDate';
import { mediaFiles, plantPhotos } from '../src/database/schema';
import { getSuccessBody } from './gardenFixtures';

export async function getSnapshot(user) {
  return getSuccessBody(await user.get('/today'));
}

export async function checkInOnDates(user, dates) {
  for (const date of dates) getSuccessBody(await user.post('/check-ins', { at: `${date}T09:00:00-05:00` }));
}

export async function acknowledgeCelebrations(user) {
  for (const { id } of (await getSnapshot(user)).celebrations)
    getSuccessBody(await user.delete(`/celebrations/${id}`));
}

export async function getActiveSeason(user) {
  return (await getSnapshot(user)).seasons.find(({ status }) => status === 'active');
}

export async function startNextSeason(user) {
  getSuccessBody(await user.post('/seasons', { previousSeasonId: (await getActiveSeason(user)).id }));
}

/** Stores a photo's score without an image or an analysis. */
export async function insertPhotoScore({ database }, user, { plantId, localDate, score, anomaly = false }) {
  const key = randomUUID();
  const takenAt = `${localDate}T15:00:00Z`;
  await database.insert(mediaFiles).values({ key, userId: user.id, createdAt: takenAt });
  await database.insert(plantPhotos).values({
    id: randomUUID(),
    userId: user.id,
    plantId,
    key,
    takenAt,
    localDate,
    isoWeek: getIsoWeekKey(localDate),
    score,
    findings: [],
    anomaly,
    leafCover: 0.5,
  });
}
