import { randomUUID } from 'node:crypto';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Bed } from '@plotling/core/contracts/beds';
import type { Plant } from '@plotling/core/contracts/plants';
import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { addLocalDays } from '@plotling/core/dates/localDate';
import { addWeeklyPhoto } from './demoPhotos';
import type { DemoSession } from './demoSession';

const ROUTINE = [
  { type: 'water', intervalDays: 3 },
  { type: 'pestCheck', intervalDays: 7 },
  { type: 'feed', intervalDays: 14 },
];
const PICKING_WEIGHT_G_BY_CROP: Record<string, number> = {
  tomato: 900,
  pepper: 450,
  cucumber: 500,
  'bush-bean': 220,
  basil: 60,
  lettuce: 240,
  carrot: 320,
  kale: 200,
  pea: 260,
  'swiss-chard': 300,
};
const PHOTOGRAPHED_CROP_IDS = ['tomato', 'pepper', 'kale'];
const PHOTOGRAPHED_DAY_COUNT = 42;
const CHECK_IN_DAY_COUNT = 12;

async function plantBed(session: DemoSession, bed: Bed): Promise<void> {
  for (const plant of bed.plants)
    await session.sendRequest('PATCH', `/plants/${plant.id}`, { status: 'growing' });
  await session.sendRequest('PUT', `/beds/${bed.id}/routine`, {
    tasks: ROUTINE.map((task) => ({ ...task, id: randomUUID() })),
  });
}

async function logDueCare(session: DemoSession, bed: Bed, dayIndex: number): Promise<void> {
  for (const { type } of ROUTINE.filter(({ intervalDays }) => dayIndex % intervalDays === 0)) {
    await session.sendRequest('POST', '/care-logs', {
      id: randomUUID(),
      bedId: bed.id,
      type,
      at: session.getInstant(),
    });
  }
}

/** Returns a repeatable value from -1 to 1. */
function getVariation(plant: Plant, dayIndex: number): number {
  return Math.sin(dayIndex / 5 + plant.cellX);
}

async function logDueHarvest(session: DemoSession, plant: Plant, dayIndex: number): Promise<void> {
  const pickingWeightG = PICKING_WEIGHT_G_BY_CROP[plant.cropId];
  const matureDayCount = dayIndex - getCrop(plant.cropId).daysToMaturity;
  if (!pickingWeightG || matureDayCount < 0 || matureDayCount % DAYS_PER_WEEK !== 0) return;
  const weightG = Math.round(pickingWeightG * (1 + 0.3 * getVariation(plant, dayIndex)));
  await session.sendRequest('POST', '/harvests', {
    id: randomUUID(),
    plantId: plant.id,
    at: session.getInstant(),
    weightG,
  });
}

async function takeDuePhoto(
  session: DemoSession,
  plant: Plant,
  dayIndex: number,
  dayCount: number,
): Promise<void> {
  const remainingDayCount = dayCount - dayIndex;
  const isPhotoDay = remainingDayCount <= PHOTOGRAPHED_DAY_COUNT && remainingDayCount % DAYS_PER_WEEK === 0;
  if (!isPhotoDay || !PHOTOGRAPHED_CROP_IDS.includes(plant.cropId)) return;
  const growthFraction = dayIndex / dayCount;
  const score = Math.round(74 + 16 * growthFraction + 4 * getVariation(plant, dayIndex)) - 2 * plant.cellX;
  await addWeeklyPhoto(session, plant, { score, growthFraction });
}

/** Plants `beds` on the session's date, tends them for `dayCount` days and advances the date by as many. */
export async function simulateGrowing(session: DemoSession, beds: Bed[], dayCount: number): Promise<void> {
  for (const bed of beds) await plantBed(session, bed);

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    for (const bed of beds) await logDueCare(session, bed, dayIndex);
    for (const plant of beds.flatMap(({ plants }) => plants)) {
      await logDueHarvest(session, plant, dayIndex);
      await takeDuePhoto(session, plant, dayIndex, dayCount);
    }
    if (dayCount - dayIndex <= CHECK_IN_DAY_COUNT)
      await session.sendRequest('POST', '/check-ins', { at: session.getInstant() });
    session.date = addLocalDays(session.date, 1);
  }
}
