import type { PageQuery } from '@plotling/core/contracts/primitives';
import { lt, sql, type Column, type SQL } from 'drizzle-orm';

/** Returns the row of a statement that always yields one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}

/** Returns the keyset condition for a history sorted by `at`, then `id`, both descending. */
export function getPageCondition(
  table: { at: Column; id: Column },
  { before, beforeId }: PageQuery,
): SQL | undefined {
  if (!before) return undefined;
  return beforeId
    ? sql`(${table.at}, ${table.id}) < (${before}::timestamptz, ${beforeId}::uuid)`
    : lt(table.at, before);
}
