import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerLogger } from '../jobs/workerLogger';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Applies pending migrations. An advisory lock makes concurrent processes run them one at a time. */
export async function migrateDatabase({
  database,
  logger,
}: Pick<Dependencies, 'database' | 'logger'>): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('plotling:migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
