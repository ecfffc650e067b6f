import type { SpotAssessment } from '@plotling/core/contracts/spots';
import type { Database } from '../../database/connection';
import { getSingleRow } from '../../database/rows';
import { spotAssessments } from '../../database/schema';

export async function insertSpotAssessment(
  database: Database,
  assessment: typeof spotAssessments.$inferInsert,
): Promise<SpotAssessment> {
  return getSingleRow(await database.insert(spotAssessments).values(assessment).returning());
}
