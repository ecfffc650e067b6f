import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@plotling/core/dates/durations';
import { getTableName } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { fillUserTables, USER_TABLES } from '../../../test/fillUserTables';
import { getSuccessBody, uploadPhoto } from '../../../test/gardenFixtures';
import { createSpotPhoto } from '../../../test/spotPhotos';
import { setUpTestApp } from '../../../test/testApp';
import { enqueueJob } from '../../jobs/job';
import { startSession } from '../auth/sessionService';
import { deleteExpiredCredentials, enqueueUnfinishedErasures } from './accountService';

const TABLE_NAMES = [...USER_TABLES.map(getTableName), 'graphile_worker.jobs'];

const testApp = setUpTestApp();

async function createUserWithData() {
  const user = await testApp.createUser();
  getSuccessBody(await uploadPhoto(user, await createSpotPhoto('openSun')));
  await testApp.guest.post('/auth/code', { email: user.email });
  await fillUserTables(testApp.dependencies.database, user);
  await enqueueJob(testApp.dependencies.database, 'waitingJob', { userId: user.id });
  return user;
}

/** Returns the tables in which any column of any row contains the user's id or email address. */
async function findTablesNaming({ id, email }) {
  const queries = TABLE_NAMES.map(
    (name) =>
      `select '${name}' as name where exists (select from ${name} record where strpos(record::text, $1) > 0 or strpos(record::text, $2) > 0)`,
  );
  return (await testApp.queryRows(queries.join(' union all '), [id, email])).map(({ name }) => name);
}

function listMediaOwners() {
  return readdir(testApp.dependencies.config.MEDIA_DIRECTORY);
}

/** The worker stores a job's outcome shortly after `runQueuedJobs` resolves. */
async function runJobs() {
  await testApp.runQueuedJobs();
  await expect
    .poll(() => testApp.queryRows('select from graphile_worker.jobs where locked_at is not null'), {
      timeout: 10_000,
    })
    .toEqual([]);
}

async function deleteAndErase(user) {
  getSuccessBody(await user.delete('/me'));
  await runJobs();
}

describe('account deletion', () => {
  it('refuses both tokens before the job has run', async () => {
    const user = await testApp.createUser();
    const { refreshToken } = await startSession(user.id, testApp.dependencies);

    await user.delete('/me');

    expect((await user.get('/today')).status).toBe(401);
    expect((await testApp.guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('leaves no row of the user in any table', async () => {
    const user = await createUserWithData();
    expect(await findTablesNaming(user)).toEqual(TABLE_NAMES);

    await deleteAndErase(user);

    expect(await findTablesNaming(user)).toEqual([]);
  });

  it('leaves no file of the user', async () => {
    const user = await createUserWithData();

    await deleteAndErase(user);

    expect(await listMediaOwners()).not.toContain(user.id);
  });

  it("keeps another user's rows and files", async () => {
    const otherUser = await createUserWithData();

    await deleteAndErase(await createUserWithData());

    expect(await findTablesNaming(otherUser)).toEqual(TABLE_NAMES);
    expect(await listMediaOwners()).toContain(otherUser.id);
  });

  it('lets the same address sign up again before the job has run', async () => {
    const user = await testApp.createUser({ tier: 'grower' });
    await user.delete('/me');

    const newUser = await testApp.createUser({ email: user.email });
    await runJobs();

    expect((await newUser.get('/me')).body).toMatchObject({ email: user.email, tier: 'free' });
  });

  it('retries after the media store fails', async () => {
    const user = await createUserWithData();
    vi.spyOn(testApp.dependencies.mediaStore, 'deleteUserImages').mockRejectedValueOnce(new Error('EIO'));
    await deleteAndErase(user);
    expect(await listMediaOwners()).toContain(user.id);

    await testApp.queryRows(
      'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
    );
    await runJobs();

    expect(await listMediaOwners()).not.toContain(user.id);
  });

  it('restarts an erasure whose job has exhausted its attempts', async () => {
    const user = await testApp.createUser();
    await user.delete('/me');
    await testApp.queryRows(
      'select graphile_worker.permanently_fail_jobs(array_agg(id)) from graphile_worker.jobs',
    );

    await enqueueUnfinishedErasures(testApp.dependencies);
    await runJobs();

    expect(await findTablesNaming(user)).toEqual([]);
  });
});

it.each([
  [0, ['sign_in_codes', 'sessions']],
  [2, ['sessions']],
  [402, []],
])('after %i days, the credential clean-up keeps rows in %j', async (dayCount, expectedTables) => {
  const user = await testApp.createUser();
  await testApp.guest.post('/auth/code', { email: user.email });
  await startSession(user.id, testApp.dependencies);
  testApp.advanceClock(dayCount * DAY_MS);

  await deleteExpiredCredentials(testApp.dependencies);

  const tableNames = await findTablesNaming(user);
  expect(['sign_in_codes', 'sessions'].filter((name) => tableNames.includes(name))).toEqual(expectedTables);
});
