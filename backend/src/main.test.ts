import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../test/databaseServer';
import { TEST_ENVIRONMENT } from '../test/temporaryDependencies';

const BACKEND_DIRECTORY = join(import.meta.dirname, '..');
const OUTPUT_TIMEOUT_MS = 50_000;

let environment;
let startedProcesses;

beforeAll(async () => {
  await promisify(exec)('npm run build', { cwd: BACKEND_DIRECTORY });
});

beforeEach(async () => {
  startedProcesses = [];
  environment = {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: join(tmpdir(), 'plotling-unused-media'),
    PORT: '0',
    LOG_LEVEL: 'info',
  };
});

afterEach(async () => {
  await Promise.all(startedProcesses.map(({ stopProcess }) => stopProcess('SIGKILL')));
  await dropDatabase(environment.DATABASE_URL);
});

/** Runs a file of the production build. */
function startProcess(fileName, env = environment) {
  const child = spawn(process.execPath, [join(BACKEND_DIRECTORY, 'dist', fileName)], { env });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  const startedProcess = {
    exitCode,
    getOutput: () => output,
    waitForOutput: (pattern) => vi.waitUntil(() => pattern.exec(output), OUTPUT_TIMEOUT_MS),
    stopProcess(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
  startedProcesses.push(startedProcess);
  return startedProcess;
}

async function startApi() {
  const api = startProcess('main.js');
  const [url] = await api.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...api, url };
}

it.each(['main.js', 'workerMain.js'])(
  '%s refuses to start, and names each missing variable',
  async (fileName) => {
    const { exitCode, getOutput } = startProcess(fileName, {});

    expect(await exitCode).toBe(1);
    expect(getOutput().match(/\w+(?=: missing)/g)).toEqual([
      'DATABASE_URL',
      'JWT_SECRET',
      'SMTP_URL',
      'MEDIA_DIRECTORY',
      'FORECAST_URL',
      'PUBLIC_URL',
    ]);
  },
);

it('refuses to start with a partly configured sign-in provider', async () => {
  const { exitCode, getOutput } = startProcess('main.js', { ...environment, GOOGLE_CLIENT_ID: 'client' });

  expect(await exitCode).toBe(1);
  expect(getOutput()).toContain('GOOGLE_CLIENT_SECRET: missing, and required by GOOGLE_CLIENT_ID');
});

it('starts two processes together on an empty database', async () => {
  const apis = await Promise.all([startApi(), startApi()]);

  const responses = await Promise.all(apis.map(({ url }) => fetch(`${url}/health`)));

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

it('serves no /dev route', async () => {
  const { url } = await startApi();

  const { paths } = await (await fetch(`${url}/openapi.json`)).json();

  expect(Object.keys(paths).filter((path) => path.startsWith('/dev'))).toEqual([]);
  expect((await fetch(`${url}/dev`)).status).toBe(404);
});

it('completes a request in progress before it exits on SIGTERM', async () => {
  const api = await startApi();
  const { readable, writable } = new TextEncoderStream();
  const bodyWriter = writable.getWriter();
  const response = fetch(`${api.url}/auth/sign-out`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: readable,
    duplex: 'half',
  });
  await bodyWriter.write('{"refreshToken":');
  await api.waitForOutput(/incoming request/);

  const exitCode = api.stopProcess('SIGTERM');
  await api.waitForOutput(/Shutdown started/);
  await bodyWriter.write('"token"}');
  await bodyWriter.close();

  expect((await response).status).toBe(204);
  expect(await exitCode).toBe(0);
});

it('stops the worker cleanly on SIGTERM', async () => {
  const worker = startProcess('workerMain.js');
  await worker.waitForOutput(/Process started/);

  expect(await worker.stopProcess('SIGTERM')).toBe(0);
});
