import { getCrop } from '@plotling/core/catalogue/crops';
import { getHemisphere } from '@plotling/core/climate/climate';
import type { CareLog } from '@plotling/core/contracts/care';
import type { Harvest } from '@plotling/core/contracts/harvests';
import { findCompanions } from '@plotling/core/planner/neighbourPairs';
import { getQuarter } from '@plotling/core/progress/calendarPeriods';
import { findBed } from '../../beds/bedRepository';
import type { GardenEvent } from '../../events/gardenEvent';
import type { UserTransaction } from '../../users/userTransaction';
import { countHarvestedCrops, findGrowingCropIds } from './badgeRepository';
import type { Measurement } from './metrics';

const NIGHT_START_HOUR = 22;
const DAWN_START_HOUR = 4;
const DAWN_END_HOUR = 6;
const HEAVY_ITEM_WEIGHT_G = 1000;
const HIGH_SCORE = 90;
const RECOVERY_SCORE_GAIN = 15;
const SPOT_JOURNEY_STEP = 1;
const PIZZA_CROP_IDS = ['tomato', 'basil', 'pepper'];

type Increments = Measurement['increments'];
type Observations = Measurement['observations'];

function getCareIncrements({ type, note }: CareLog, sign: 1 | -1): Increments {
  return {
    careLogCount: sign,
    waterCount: type === 'water' ? sign : 0,
    feedCount: type === 'feed' ? sign : 0,
    pestCheckCount: type === 'pestCheck' ? sign : 0,
    noteCount: note === '' ? 0 : sign,
  };
}

function getHarvestIncrements({ weightG }: Harvest, sign: 1 | -1): Increments {
  return { harvestCount: sign, harvestWeightG: sign * weightG };
}

function observeCareLog({ at }: CareLog): Observations {
  const localHour = Number(at.slice(11, 13));
  return {
    hasNightCare: localHour >= NIGHT_START_HOUR || localHour < DAWN_START_HOUR,
    hasDawnCare: localHour >= DAWN_START_HOUR && localHour < DAWN_END_HOUR,
  };
}

async function observeHarvest(
  { database, user }: UserTransaction,
  { weightG, count, localDate }: Harvest,
): Promise<Observations> {
  return {
    harvestedCropCount: await countHarvestedCrops(database, user.id),
    hasHeavyItem: count > 0 && weightG / count >= HEAVY_ITEM_WEIGHT_G,
    hasWinterHarvest: getQuarter(localDate, getHemisphere(user.lat ?? 0)) === 'winter',
  };
}

async function observeBed({ database, user }: UserTransaction, bedId: string): Promise<Observations> {
  const bed = await findBed(database, user.id, bedId);
  return { hasBed: true, hasCompanionPair: bed !== undefined && findCompanions(bed).length > 0 };
}

async function observeGrowingCrops({ database, user }: UserTransaction): Promise<Observations> {
  const cropIds = await findGrowingCropIds(database, user.id);
  return {
    growingCropCount: cropIds.length,
    growingHerbCount: cropIds.filter((cropId) => getCrop(cropId).type === 'herb').length,
    hasPizzaCrops: PIZZA_CROP_IDS.every((cropId) => cropIds.includes(cropId)),
  };
}

function observePhoto(score: number, earlierScores: number[]): Observations {
  return {
    plantPhotoCount: earlierScores.length + 1,
    hasHighScore: score >= HIGH_SCORE,
    hasRecoveredPlant: earlierScores.some((earlierScore) => score - earlierScore >= RECOVERY_SCORE_GAIN),
  };
}

/** Returns what `event` contributes to the user's metrics. It reads no log, harvest or photo history. */
export async function measureEvent(transaction: UserTransaction, event: GardenEvent): Promise<Measurement> {
  switch (event.type) {
    case 'careLogged':
      return { increments: getCareIncrements(event.careLog, 1), observations: observeCareLog(event.careLog) };
    case 'careLogDeleted':
      return { increments: getCareIncrements(event.careLog, -1) };
    case 'harvestLogged':
      return {
        increments: getHarvestIncrements(event.harvest, 1),
        observations: await observeHarvest(transaction, event.harvest),
      };
    case 'harvestDeleted':
      return { increments: getHarvestIncrements(event.harvest, -1) };
    case 'checkedIn':
      return { increments: { checkInCount: 1 } };
    case 'questionAnswered':
      return { increments: { questionCount: 1 } };
    case 'bedSaved':
      return { observations: await observeBed(transaction, event.bedId) };
    case 'plantChanged':
      return { observations: await observeGrowingCrops(transaction) };
    case 'photoScored':
      return { observations: observePhoto(event.photo.score, event.earlierScores) };
    case 'routineSaved':
      return { observations: { hasRoutine: true } };
    case 'alertConfirmed':
      return { observations: { hasConfirmedFrost: event.alertType === 'frost' } };
    case 'journeyStepCompleted':
      return { observations: { hasSpot: event.step === SPOT_JOURNEY_STEP } };
    case 'journeyCompleted':
      return { observations: { hasCompletedJourney: true } };
    case 'seasonStarted':
      return { observations: { hasSecondSeason: true } };
    default:
      return {};
  }
}
