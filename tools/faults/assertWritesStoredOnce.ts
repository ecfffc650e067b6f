import assert from 'node:assert/strict';
import type { DatabasePool } from '@plotling/backend/database/connection';
import type { WriteLoad } from './writeLoad';

const CARE_LOG_COUNT = 'select count(*) from care_logs';
const HARVEST_COUNT = 'select count(*) from harvests';

/** A write that was applied twice, or only in part, makes the two queries of a pair differ. */
const EQUAL_TOTALS = [
  [CARE_LOG_COUNT, `select count(*) from xp_entries where source_key like 'careLog:%'`],
  [CARE_LOG_COUNT, 'select sum(activity_count) from active_days'],
  [CARE_LOG_COUNT, `select sum(value) from progress_metrics where name = 'careLogCount'`],
  [HARVEST_COUNT, `select count(*) from xp_entries where source_key like 'harvest:%'`],
  [HARVEST_COUNT, `select sum(value) from progress_metrics where name = 'harvestCount'`],
  ['select sum(amount) from xp_entries', 'select sum(xp) from users'],
] as const;

export async function assertWritesStoredOnce(database: DatabasePool, load: WriteLoad): Promise<void> {
  async function readValues(text: string): Promise<string[]> {
    return (await database.$client.query<string[]>({ text, rowMode: 'array' })).rows.flat().sort();
  }

  assert.deepEqual(await readValues('select id from care_logs'), load.acknowledgedCareLogIds.toSorted());
  assert.deepEqual(await readValues('select id from harvests'), load.acknowledgedHarvestIds.toSorted());
  for (const [expectedQuery, actualQuery] of EQUAL_TOTALS) {
    assert.deepEqual(
      await readValues(actualQuery),
      await readValues(expectedQuery),
      `"${actualQuery}" differs from "${expectedQuery}"`,
    );
  }
}
