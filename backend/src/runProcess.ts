import { once } from 'node:events';
import { ConfigurationError, parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { createDependencies, type Dependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Resolves to a function that completes the work in progress and stops the service. */
type ServiceStarter = (dependencies: Dependencies) => Promise<() => Promise<void>>;

async function runUntilSignal(startService: ServiceStarter): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  const { database, logger } = dependencies;
  await migrateDatabase(dependencies);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const stopService = await startService(dependencies);
  logger.info('Process started');

  await shutdownSignal;
  logger.info('Shutdown started');
  setTimeout(() => {
    logger.error(`Shutdown exceeded its timeout of ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await stopService();
  await database.$client.end();
}

/** Validates the environment, migrates the database, and runs the service until SIGTERM or SIGINT. */
export function runProcess(startService: ServiceStarter): void {
  runUntilSignal(startService).catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}
