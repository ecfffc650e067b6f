import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseConfig } from '../src/config';
import { migrateDatabase } from '../src/database/migrate';
import { createDependencies, type Dependencies } from '../src/dependencies';
import type { Clock } from '../src/time/clock';
import { createTemporaryDatabase, dropDatabase } from './databaseServer';

export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://smtp.invalid',
  FORECAST_URL: 'http://forecast.invalid',
  PUBLIC_URL: 'https://plotling.example',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};

/** Returns dependencies with a new, migrated database and an empty media directory. */
export async function createTemporaryDependencies(
  clock: Clock,
  environment: Record<string, string> = {},
): Promise<Dependencies> {
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'plotling-media-')),
    ...environment,
  });
  const dependencies = createDependencies(config, clock);
  await migrateDatabase(dependencies);
  return dependencies;
}

export async function deleteTemporaryDependencies({ database, config }: Dependencies): Promise<void> {
  await database.$client.end();
  await dropDatabase(config.DATABASE_URL);
  await rm(config.MEDIA_DIRECTORY, { recursive: true });
}
