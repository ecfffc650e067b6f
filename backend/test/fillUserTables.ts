import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../src/database/schema';
import { createBed } from './gardenFixtures';

/** Every table of the schema except `forecasts`, whose rows belong to map cells. */
export const USER_TABLES = Object.values(schema).filter(
  (value) => is(value, PgTable) && value !== schema.forecasts,
);

function createColumnValue(column) {
  const sqlType = column.getSQLType();
  if (column.enumValues) return column.enumValues[0];
  if (sqlType === 'uuid' || sqlType === 'text') return randomUUID();
  if (sqlType === 'date' || sqlType.startsWith('timestamp')) return '2027-05-11';
  if (sqlType === 'jsonb') return [];
  return sqlType === 'boolean' ? false : 1;
}

/** Inserts a row of placeholder values into each table with a `userId` column that has no row of `user`. */
export async function fillUserTables(database, user) {
  const bed = await createBed(user, { cropIds: ['tomato'] });
  const foreignKeys = { userId: user.id, bedId: bed.id, plantId: bed.plants[0].id };

  for (const table of USER_TABLES.filter(({ userId }) => userId)) {
    if ((await database.$count(table, eq(table.userId, user.id))) > 0) continue;
    const values = Object.entries(getTableColumns(table))
      .filter(([, column]) => column.notNull && !column.hasDefault)
      .map(([name, column]) => [name, foreignKeys[name] ?? createColumnValue(column)]);
    await database.insert(table).values(Object.fromEntries(values));
  }
}
