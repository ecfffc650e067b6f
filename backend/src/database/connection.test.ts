import { sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { setUpTestApp } from '../../test/testApp';
import { runTransaction } from './connection';
import { isDatabaseUnavailable } from './databaseErrors';

const testApp = setUpTestApp();

afterEach(() => vi.restoreAllMocks());

function getStatementError(statement) {
  return runTransaction(testApp.dependencies.database, (transaction) => transaction.execute(statement)).catch(
    (error) => error,
  );
}

it('releases a connection that is lost before BEGIN', async () => {
  const pool = testApp.dependencies.database.$client;
  pool.once('acquire', (client) => client.end());

  await getStatementError(sql`select 1`);

  expect(pool.totalCount).toBe(pool.idleCount);
});

it('classifies a terminated connection as unavailable', async () => {
  const error = await getStatementError(sql`select pg_terminate_backend(pg_backend_pid())`);

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('does not classify an invalid statement as unavailable', async () => {
  const error = await getStatementError(sql`select 1 / 0`);

  expect(isDatabaseUnavailable(error)).toBe(false);
});

it('responds with 503 when the database refuses connections', async () => {
  const user = await testApp.createUser();
  vi.spyOn(testApp.dependencies.database.$client, 'query').mockRejectedValue(
    new Error('connect ECONNREFUSED'),
  );

  expect(await user.get('/today')).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});
