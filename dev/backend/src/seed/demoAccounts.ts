import { randomUUID } from 'node:crypto';
import type { Bed } from '@plotling/core/contracts/beds';
import { JOURNEY_STEP_COUNT } from '@plotling/core/contracts/journey';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import { addLocalDays } from '@plotling/core/dates/localDate';
import type { Tier } from '@plotling/core/tiers/tiers';
import { EARLIER_KITCHEN_BED, FENCE_BED, KITCHEN_BED, saveBedPlan, STARTER_BED } from './demoBeds';
import type { DemoSession } from './demoSession';
import { simulateGrowing } from './simulateGrowing';

const GROWER_DAY_COUNT = 30;
const CULTIVATOR_DAY_COUNT = 96;
const EARLIER_SEASON_DAY_COUNT = 100;

export interface DemoAccount {
  email: string;
  tier: Tier;
  description: string;
  ageDays: number;
  /** Runs from the account's first day to today. */
  simulateHistory: (session: DemoSession) => Promise<void>;
}

async function completeJourneySteps(session: DemoSession, bed: Bed, stepCount: number): Promise<void> {
  for (let completedStep = 1; completedStep <= stepCount; completedStep++) {
    await session.sendRequest('PATCH', '/journey', {
      completedStep,
      step: Math.min(completedStep + 1, JOURNEY_STEP_COUNT),
      bedId: bed.id,
      spot: { observedSunHours: 7, sunClass: 'full' },
    });
  }
}

function askCoach(session: DemoSession, text: string): Promise<void> {
  return session.sendRequest('POST', '/ai/coach', { id: randomUUID(), text });
}

async function simulateBeginner(session: DemoSession): Promise<void> {
  await completeJourneySteps(session, await saveBedPlan(session, STARTER_BED), 2);
}

async function simulateGrower(session: DemoSession): Promise<void> {
  const kitchenBed = await saveBedPlan(session, KITCHEN_BED);
  await completeJourneySteps(session, kitchenBed, 5);
  await simulateGrowing(session, [kitchenBed, await saveBedPlan(session, FENCE_BED)], GROWER_DAY_COUNT);
  await askCoach(session, 'What can I plant this month?');
}

async function simulateCultivator(session: DemoSession): Promise<void> {
  const earlierBed = await saveBedPlan(session, EARLIER_KITCHEN_BED);
  await simulateGrowing(session, [earlierBed], EARLIER_SEASON_DAY_COUNT);
  await completeJourneySteps(session, earlierBed, JOURNEY_STEP_COUNT);
  for (const { id } of earlierBed.plants)
    await session.sendRequest('PATCH', `/plants/${id}`, { status: 'harvested' });

  session.date = addLocalDays(session.date, DAYS_PER_YEAR - EARLIER_SEASON_DAY_COUNT);
  await session.sendRequest('POST', '/seasons', { previousSeasonId: earlierBed.seasonId });
  const [emptyBed] = await session.sendRequest<Bed[]>('GET', '/beds');
  const kitchenBed = await saveBedPlan(session, KITCHEN_BED, emptyBed);
  await simulateGrowing(session, [kitchenBed, await saveBedPlan(session, FENCE_BED)], CULTIVATOR_DAY_COUNT);
  for (const { seasonId } of [earlierBed, kitchenBed])
    await session.sendRequest('POST', `/seasons/${seasonId}/summary`);
  await askCoach(session, 'Do my tomatoes need water this week?');
}

export const DEMO_ACCOUNTS: DemoAccount[] = [
  {
    email: 'free@plotling.test',
    tier: 'free',
    description: 'a beginner at step 3 of the journey',
    ageDays: 1,
    simulateHistory: simulateBeginner,
  },
  {
    email: 'grower@plotling.test',
    tier: 'grower',
    description: 'two beds, planted a month ago',
    ageDays: GROWER_DAY_COUNT,
    simulateHistory: simulateGrower,
  },
  {
    email: 'cultivator@plotling.test',
    tier: 'cultivator',
    description: 'two seasons of history',
    ageDays: DAYS_PER_YEAR + CULTIVATOR_DAY_COUNT,
    simulateHistory: simulateCultivator,
  },
];
