import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createEmail, setUpTestApp } from '../test/testApp';
import { createLogger } from './logger';

let logEntries = [];

const logger = createLogger('debug', {
  write(line) {
    // These numbers could contain the digits of a code by chance.
    const { time, pid, responseTime, ...entry } = JSON.parse(line);
    logEntries.push(entry);
  },
});
const testApp = setUpTestApp(() => ({ dependencies: { logger } }));

beforeEach(() => {
  logEntries = [];
});

function findLoggedValues(values) {
  return values.filter((value) => JSON.stringify(logEntries).includes(value));
}

function getQueryError() {
  return testApp.dependencies.database
    .execute(sql`select ${44.9778} from missing_table`)
    .catch((error) => error);
}

it('logs a sign-in without its address, code or tokens', async () => {
  const email = createEmail();
  await testApp.guest.post('/auth/code', { email });
  const code = testApp.sentMails[0].subject.slice(0, 6);
  const { body: tokens } = await testApp.guest.post('/auth/verify', { email, code });
  await testApp.createClient(() => tokens.accessToken).get('/me');

  expect(findLoggedValues(['/auth/verify', email, code, ...Object.values(tokens)])).toEqual(['/auth/verify']);
});

it.each([
  ['/climate', 'lon=-93.265&lat', '44.9778'],
  ['/auth/callback', 'code', 'authorization-code'],
  ['/unknown', 'token', 'secret-token'],
])('logs %s without its query string', async (path, queryPrefix, value) => {
  const user = await testApp.createUser();

  await user.get(`${path}?${queryPrefix}=${value}`);

  expect(findLoggedValues([path, value])).toEqual([path]);
});

it('logs the cause of a failed query without its parameters', async () => {
  logger.error({ err: await getQueryError() }, 'request failed');

  expect(findLoggedValues(['does not exist', '44.9778'])).toEqual(['does not exist']);
});

it('removes query parameters from a message that quotes an error', async () => {
  logger.error(`Failed task: ${(await getQueryError()).stack}`);

  expect(findLoggedValues(['missing_table', '44.9778'])).toEqual(['missing_table']);
});
