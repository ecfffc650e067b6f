import type { JourneyProgress } from '@plotling/core/contracts/journey';
import { INITIAL_STEP_STATE } from '@plotling/core/journey/journeyProgress';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getSingleRow } from '../../database/rows';
import { journeys } from '../../database/schema';

export async function insertJourney(database: Database, userId: string): Promise<void> {
  await database.insert(journeys).values({ userId, step: 1, stepState: INITIAL_STEP_STATE });
}

export async function readJourney(database: Database, userId: string): Promise<JourneyProgress> {
  return getSingleRow(await database.select().from(journeys).where(eq(journeys.userId, userId)));
}

export async function storeJourney(database: Database, journey: JourneyProgress): Promise<void> {
  await database.update(journeys).set(journey).where(eq(journeys.userId, journey.userId));
}
