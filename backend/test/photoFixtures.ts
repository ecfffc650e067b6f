import { randomUUID } from 'node:crypto';
import { getSuccessBody, uploadPhoto } from './gardenFixtures';
import { createLeafPhoto } from './leafPhotos';

export function buildAnalysis(overrides = {}) {
  return { isUsable: true, score: 80, findings: [], leafCover: 0.5, ...overrides };
}

/** Uploads a synthetic photo and returns a body for `POST /ai/plant-photo`. */
export async function createPhotoInput(user, fields, photoOptions = { width: 64 }) {
  const { key } = getSuccessBody(await uploadPhoto(user, await createLeafPhoto(photoOptions)));
  return { id: randomUUID(), key, takenAt: '2027-05-11T09:00:00-05:00', ...fields };
}
