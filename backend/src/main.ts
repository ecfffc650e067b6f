import { ConfigurationError, parseConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { createApp } from './app';
import { createDependencies } from './dependencies';
import { startWorker } from './jobs/worker';

async function main(): Promise<void> {
  const dependencies = createDependencies(parseConfig(process.env));
  await migrateDatabase(dependencies);
  await startWorker(dependencies);
  await createApp(dependencies).listen({ host: dependencies.config.HOST, port: dependencies.config.PORT });
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
});
