import { beforeAll, describe, expect, it } from 'vitest';
import { encodeRequest } from '../test/routes/encodeRequest';
import { getField, listIdPaths, replaceField } from '../test/routes/fieldPaths';
import { listRoutes } from '../test/routes/routeTable';
import { createSampleAccount } from '../test/routes/sampleAccount';
import {
  AGENT_REQUESTS,
  buildSampleRequest,
  PUBLIC_REQUESTS,
  USER_REQUESTS,
} from '../test/routes/sampleRequests';
import { setUpTestApp } from '../test/testApp';

/** A position in the user's own history, which is never looked up as a record. */
const PAGE_CURSOR_PATH = 'querystring.beforeId';

/** The ids of new records within a list. One that is taken, by any user, is a conflict. */
const CONFLICT_PATHS = ['body.plants.0.id', 'body.tasks.0.id'];

const routes = await listRoutes();
const idFields = routes
  .filter(({ name }) => name in USER_REQUESTS)
  .flatMap(({ name, schema }) => listIdPaths(schema).map((fieldPath) => [name, fieldPath]))
  .filter(([, fieldPath]) => fieldPath !== PAGE_CURSOR_PATH);

const testApp = setUpTestApp();
let account;
let otherAccount;

beforeAll(async () => {
  account = await createSampleAccount(testApp);
  otherAccount = await createSampleAccount(testApp);
});

function sendSampleRequest(routeName, headers) {
  return testApp.app.inject(encodeRequest(routeName, buildSampleRequest(routeName, account.ids), headers));
}

/** Includes the job queue. */
async function readAllTables() {
  const tables = await testApp.queryRows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const selects = tables.map(({ name }) => `select '${name}' as name, record::text from ${name} record`);
  return testApp.queryRows(`${selects.join(' union all ')} order by 1, 2`);
}

it('classifies each route as public, for agents or for users', () => {
  const classifiedNames = [PUBLIC_REQUESTS, AGENT_REQUESTS, USER_REQUESTS].flatMap(Object.keys);

  expect(classifiedNames.sort()).toEqual(routes.map(({ name }) => name).sort());
});

it('finds ids in paths, queries and nested bodies', () => {
  expect(idFields).toEqual(
    expect.arrayContaining([
      ['GET /media/:key', 'params.key'],
      ['GET /care-logs', 'querystring.plantId'],
      ['PUT /beds/:id/routine', 'body.tasks.0.plantId'],
    ]),
  );
});

it.each(Object.keys(USER_REQUESTS))('%s refuses a missing token', async (routeName) => {
  const response = await sendSampleRequest(routeName, {});

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthenticated']);
});

it.each(Object.keys(AGENT_REQUESTS))("%s refuses a user's token", async (routeName) => {
  const cookie = account.headers.authorization.replace('Bearer ', 'agent_session=');

  const response = await sendSampleRequest(routeName, { ...account.headers, cookie });

  expect([response.statusCode, response.headers.location]).toEqual([303, '/admin/sign-in']);
});

describe.each(idFields)("%s with another user's id in %s", (routeName, fieldPath) => {
  function sendForeignId() {
    const foreignId = getField(buildSampleRequest(routeName, otherAccount.ids, otherAccount.ids), fieldPath);
    if (!foreignId) throw new Error(`The sample request of ${routeName} has no value for ${fieldPath}`);
    const request = replaceField(buildSampleRequest(routeName, account.ids), fieldPath, foreignId);
    return testApp.app.inject(encodeRequest(routeName, request, account.headers));
  }

  it('is refused', async () => {
    const response = await sendForeignId();

    expect(response.statusCode).toBe(CONFLICT_PATHS.includes(fieldPath) ? 409 : 404);
  });

  it('writes nothing', async () => {
    const expectedRows = await readAllTables();

    await sendForeignId();

    expect(await readAllTables()).toEqual(expectedRows);
  });
});
