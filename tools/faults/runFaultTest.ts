// Restarts a private PostgreSQL cluster and kills the API under load, then checks that each write is stored once.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { createApp } from '@plotling/backend/app';
import { parseConfig } from '@plotling/backend/config';
import { POOL_SIZE } from '@plotling/backend/database/connection';
import { createDependencies } from '@plotling/backend/dependencies';
import { createAccount } from '@plotling/backend/test/routes/sampleAccount';
import { buildSampleRequest, generateRecordIds } from '@plotling/backend/test/routes/sampleRequests';
import { TEST_ENVIRONMENT } from '@plotling/backend/test/temporaryDependencies';
import { systemClock } from '@plotling/backend/time/clock';
import { startForecastServer } from '@plotling/dev-backend/forecastServer';
import { assertWritesStoredOnce } from './assertWritesStoredOnce';
import { BACKEND_DIRECTORY, BackendProcess } from './backendProcess';
import { findFreePort } from './findFreePort';
import { createPrivateCluster, type ShutdownMode } from './privateCluster';
import { waitUntil } from './waitUntil';
import { NO_RESPONSE, WriteLoad, type Gardener } from './writeLoad';

const ACCOUNT_COUNT = 8;
const REPEAT_COUNT = 3;
const OUTAGE_MS = 2000;
const LOGS_BETWEEN_FAULTS = 50;
const EXPECTED_OUTCOMES = ['200', '503', NO_RESPONSE];

execSync('npm run build', { cwd: BACKEND_DIRECTORY, stdio: 'pipe' });
const cluster = await createPrivateCluster();
const forecastServer = await startForecastServer(systemClock);
const environment = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: cluster.databaseUrl,
  FORECAST_URL: forecastServer.url,
  MEDIA_DIRECTORY: 'unused',
  PORT: String(await findFreePort()),
};
const api = new BackendProcess('main.js', environment);
const worker = new BackendProcess('workerMain.js', environment);
const load = new WriteLoad(`http://127.0.0.1:${environment.PORT}`);
const dependencies = createDependencies(parseConfig(environment));
const seedingApp = createApp(dependencies);

async function countRows(query: string): Promise<number | null> {
  return (await dependencies.database.$client.query(query)).rowCount;
}

async function createGardener(): Promise<Gardener> {
  const account = await createAccount({ app: seedingApp, dependencies });
  const ids = generateRecordIds();
  await account.sendRequest('PUT /beds/:id', buildSampleRequest('PUT /beds/:id', ids, ids));
  return { ...account, ids };
}

async function restartDatabase(mode: ShutdownMode, gardeners: Gardener[]): Promise<void> {
  await cluster.stopServer(mode);
  for (const gardener of gardeners) assert.equal(await load.sendRequest(gardener, 'GET /today'), '503');
  await setTimeout(OUTAGE_MS);
  await cluster.startServer();

  await load.waitForCareLogs(LOGS_BETWEEN_FAULTS);
  worker.assertRunning();
  const apiConnections = `select from pg_stat_activity where application_name = '${api.fileName}'`;
  await waitUntil(
    'the API uses its whole connection pool',
    async () => (await countRows(apiConnections)) === POOL_SIZE,
  );
  console.log(`Recovered from a PostgreSQL shutdown in ${mode} mode`);
}

/** Acts as the process supervisor. */
async function restartApi(): Promise<void> {
  await api.killProcess();
  await api.startProcess();
  await load.waitForCareLogs(LOGS_BETWEEN_FAULTS);
  console.log('Recovered from SIGKILL of the API');
}

async function runFaults(): Promise<void> {
  const gardeners = await Promise.all(Array.from({ length: ACCOUNT_COUNT }, createGardener));
  load.startClients(gardeners);
  await load.waitForCareLogs(LOGS_BETWEEN_FAULTS);
  for (let index = 0; index < REPEAT_COUNT; index++) {
    await restartDatabase('fast', gardeners);
    await restartDatabase('immediate', gardeners);
    await restartApi();
  }
  await load.drainClients();
}

async function assertRecovery(): Promise<void> {
  console.log('Requests by outcome:', load.countByOutcome);
  assert.deepEqual(Object.keys(load.countByOutcome).sort(), EXPECTED_OUTCOMES);
  await assertWritesStoredOnce(dependencies.database, load);
  const waitingJobs = 'select from graphile_worker.jobs where locked_at is null and attempts < max_attempts';
  await waitUntil('the worker has run every waiting job', async () => (await countRows(waitingJobs)) === 0);
  worker.assertRunning();
  console.log(
    `Passed: ${load.acknowledgedCareLogIds.length} care logs and ${load.acknowledgedHarvestIds.length} harvests are each stored once`,
  );
}

try {
  await cluster.startServer();
  await Promise.all([api.startProcess(), worker.startProcess()]);
  await runFaults();
  await assertRecovery();
} finally {
  load.abortClients();
  await Promise.all([
    api.killProcess(),
    worker.killProcess(),
    forecastServer.stopServer(),
    dependencies.database.$client.end(),
  ]);
  await cluster.deleteCluster();
}
