import { randomUUID } from 'node:crypto';
import { getCrop } from '@plotling/core/catalogue/crops';
import { DAYS_PER_WEEK } from '@plotling/core/dates/durations';
import { addLocalDays } from '@plotling/core/dates/localDate';
import type { DemoBed } from './demoBeds';
import { addWeeklyPhoto } from './demoPhotos';
import type { DemoSession } from './demoSession';

const HARVEST_INTERVAL_DAYS = 9;
const CHECK_IN_DAY_COUNT = 12;

function createRecord(session: DemoSession, url: string, fields: object): Promise<void> {
  return session.sendRequest('POST', url, { id: randomUUID(), at: session.getInstant(), ...fields });
}

async function plantBed(session: DemoSession, bed: DemoBed): Promise<void> {
  for (const plant of bed.plants)
    await session.sendRequest('PATCH', `/plants/${plant.id}`, { status: 'growing' });
  await session.sendRequest('PUT', `/beds/${bed.id}/routine`, {
    tasks: bed.routine.map((task) => ({ ...task, id: randomUUID() })),
  });
}

async function logDueCare(session: DemoSession, bed: DemoBed, dayIndex: number): Promise<void> {
  for (const { type, intervalDays } of bed.routine) {
    if (dayIndex % intervalDays === 0) await createRecord(session, '/care-logs', { bedId: bed.id, type });
  }
}

async function logDueHarvests(session: DemoSession, bed: DemoBed, dayIndex: number): Promise<void> {
  for (const { id, cropId } of bed.plants) {
    const weightG = bed.harvestWeightsG[cropId]?.find(
      (_, harvestIndex) => dayIndex === getCrop(cropId).daysToMaturity + harvestIndex * HARVEST_INTERVAL_DAYS,
    );
    if (weightG) await createRecord(session, '/harvests', { plantId: id, weightG });
  }
}

async function takeDuePhotos(
  session: DemoSession,
  bed: DemoBed,
  dayIndex: number,
  dayCount: number,
): Promise<void> {
  const remainingWeekCount = (dayCount - dayIndex) / DAYS_PER_WEEK;
  if (!Number.isInteger(remainingWeekCount)) return;
  for (const plant of bed.plants) {
    const score = bed.photoScores[plant.cropId]?.at(-remainingWeekCount);
    if (score) await addWeeklyPhoto(session, plant, { score, growthFraction: dayIndex / dayCount });
  }
}

/** Plants `beds` on the session's date, tends them for `dayCount` days and advances the date by as many. */
export async function simulateGrowing(
  session: DemoSession,
  beds: DemoBed[],
  dayCount: number,
): Promise<void> {
  for (const bed of beds) await plantBed(session, bed);

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    for (const bed of beds) {
      await logDueCare(session, bed, dayIndex);
      await logDueHarvests(session, bed, dayIndex);
      await takeDuePhotos(session, bed, dayIndex, dayCount);
    }
    if (dayCount - dayIndex <= CHECK_IN_DAY_COUNT)
      await session.sendRequest('POST', '/check-ins', { at: session.getInstant() });
    session.date = addLocalDays(session.date, 1);
  }
}
