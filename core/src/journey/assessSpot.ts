import type { SunClass } from '../contracts/beds';
import { MAXIMUM_SPOT_PHOTO_COUNT, type PhotoLight, type SpotAssessment } from '../contracts/spots';
import { classifySunHours } from './sunClass';

export type SpotResult = Pick<SpotAssessment, 'sunClass' | 'notes' | 'hasMismatch'>;

/** Every usable photo shows direct sun, none does, or some do. */
type PhotoConsensus = 'sunny' | 'shady' | 'mixed';

/** One photo shows a single moment, so it cannot change the class. */
const MINIMUM_PHOTO_COUNT_TO_ADJUST = 2;
const HOUR_ADJUSTMENT: Record<PhotoConsensus, number> = { sunny: 1, shady: -1, mixed: 0 };
const EXPECTED_SUN_CLASS = { sunny: 'full', shady: 'shade' } as const;

const ADVICE_BY_SUN_CLASS: Record<SunClass, string> = {
  full: 'Almost anything will grow here.',
  partial: 'Salads, roots and many herbs will be happy here.',
  shade: 'A few leafy crops and herbs will manage. If you have a brighter spot, use that.',
};

function getPhotoConsensus(directCount: number, photoCount: number): PhotoConsensus {
  if (directCount === 0) return 'shady';
  return directCount === photoCount ? 'sunny' : 'mixed';
}

/** A spot in partial sun can look sunny or shady in two photos, but not all day. */
function isMismatch(sunClass: SunClass, consensus: PhotoConsensus, photoCount: number): boolean {
  if (consensus === 'mixed' || sunClass === EXPECTED_SUN_CLASS[consensus]) return false;
  return sunClass !== 'partial' || photoCount === MAXIMUM_SPOT_PHOTO_COUNT;
}

function formatHours(hours: number): string {
  return hours === 1 ? '1 hour' : `${hours} hours`;
}

function describePhotos(lights: PhotoLight[], consensus: PhotoConsensus): string {
  if (consensus === 'mixed') return 'Your photos show a mix of sun and shade';
  const subject = ['Your photo shows', 'Both photos show', 'All three photos show'][lights.length - 1];
  if (consensus === 'sunny') return `${subject} direct light`;
  return `${subject} ${lights.includes('dappled') ? 'mostly shade' : 'no direct light'}`;
}

function assessHours(hours: number): SpotResult {
  const sunClass = classifySunHours(hours);
  const notes = `Based on your ${formatHours(hours)} of summer sun. ${ADVICE_BY_SUN_CLASS[sunClass]}`;
  return { sunClass, notes, hasMismatch: false };
}

function assessHoursWithPhotos(hours: number, lights: PhotoLight[]): SpotResult {
  const consensus = getPhotoConsensus(lights.filter((light) => light === 'direct').length, lights.length);
  const adjustment = lights.length >= MINIMUM_PHOTO_COUNT_TO_ADJUST ? HOUR_ADJUSTMENT[consensus] : 0;
  const sunClass = classifySunHours(hours + adjustment);
  const evidence = describePhotos(lights, consensus);
  const hoursText = formatHours(hours);
  const advice = ADVICE_BY_SUN_CLASS[sunClass];

  if (sunClass !== classifySunHours(hours)) {
    const direction = adjustment > 0 ? 'up' : 'down';
    const notes = `${evidence}, so we rounded your borderline ${hoursText} ${direction}. ${advice}`;
    return { sunClass, notes, hasMismatch: false };
  }
  if (isMismatch(sunClass, consensus, lights.length)) {
    const doubt =
      consensus === 'sunny' ? 'The spot may be brighter than you think' : 'It may have been cloudy';
    const notes = `${evidence}, but we went with your ${hoursText}. ${doubt}, so count again on a clear day.`;
    return { sunClass, notes, hasMismatch: true };
  }
  return { sunClass, notes: `${evidence}, which fits your ${hoursText}. ${advice}`, hasMismatch: false };
}

/** `observedSunHours` sets the class. Photos that agree with each other count as one hour more or less. */
export function assessSpot(observedSunHours: number, photoLights: readonly PhotoLight[]): SpotResult {
  const usableLights = photoLights.filter((light) => light !== 'unusable');
  const result =
    usableLights.length > 0
      ? assessHoursWithPhotos(observedSunHours, usableLights)
      : assessHours(observedSunHours);

  const unusableCount = photoLights.length - usableLights.length;
  if (unusableCount === 0) return result;
  const skippedPhotos = unusableCount === 1 ? 'a photo that was' : `${unusableCount} photos that were`;
  return { ...result, notes: `${result.notes} We skipped ${skippedPhotos} too dark or bright to read.` };
}
