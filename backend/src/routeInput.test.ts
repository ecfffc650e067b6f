import { STATUS_BY_ERROR_CODE } from '@plotling/core/contracts/errors';
import fc from 'fast-check';
import { beforeAll, expect, it, vi } from 'vitest';
import { createAgentHeaders } from '../test/routes/agentHeaders';
import { encodeRequest } from '../test/routes/encodeRequest';
import { listFieldPaths } from '../test/routes/fieldPaths';
import {
  applyFieldMutations,
  applyPayloadMutation,
  createFieldMutations,
  payloadMutations,
} from '../test/routes/requestMutations';
import { listRoutes } from '../test/routes/routeTable';
import { createSampleAccount } from '../test/routes/sampleAccount';
import {
  AGENT_EMAIL,
  buildSampleRequest,
  generateRecordIds,
  USER_REQUESTS,
} from '../test/routes/sampleRequests';
import { setUpTestApp } from '../test/testApp';
import { MAXIMUM_MESSAGE_LENGTH } from './http/errorHandler';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 25);
const FUZZ_OPTIONS = { numRuns: RUN_COUNT, seed: Number(process.env.FUZZ_SEED ?? 1), endOnFailure: true };
const TIMEOUT_PER_RUN_MS = 2500;

const routeNames = (await listRoutes()).map(({ name }) => name);
const isRead = (routeName) => routeName.startsWith('GET ');
const hasFields = (routeName) =>
  listFieldPaths(buildSampleRequest(routeName, generateRecordIds())).length > 0;

vi.setConfig({ testTimeout: RUN_COUNT * TIMEOUT_PER_RUN_MS });
const testApp = setUpTestApp(() => ({ environment: { SUPPORT_AGENT_EMAILS: AGENT_EMAIL } }));
let sharedAccount;
let agentHeaders;
let requestCount = 0;

beforeAll(async () => {
  sharedAccount = await createSampleAccount(testApp);
  agentHeaders = await createAgentHeaders(testApp);
});

/** A PUT, PATCH or DELETE can end a record that other routes need, so it gets an account of its own. */
function getAccount(routeName) {
  return /^(GET|POST) /.test(routeName) ? sharedAccount : createSampleAccount(testApp);
}

/** Varies the client address, so that no rate limit responds before the input is parsed. */
function injectRequest(request) {
  requestCount += 1;
  const remoteAddress = `127.0.${Math.floor(requestCount / 256) % 256}.${requestCount % 256}`;
  return testApp.app.inject({ ...request, remoteAddress, headers: { ...agentHeaders, ...request.headers } });
}

function sendMutatedFields(routeName, { ids, headers }, mutations) {
  return injectRequest(
    encodeRequest(routeName, applyFieldMutations(buildSampleRequest(routeName, ids), mutations), headers),
  );
}

/** The support inbox reports a client error as an HTML page, and the API as `{ code, message }`. */
function expectSuccessOrClientError(routeName, response) {
  expect(response.statusCode).toBeLessThan(500);
  if (response.statusCode < 400 || routeName.includes('/admin')) return;
  const { code, message } = response.json();
  expect(STATUS_BY_ERROR_CODE[code]).toBe(response.statusCode);
  expect(message.length).toBeGreaterThan(0);
  expect(message.length).toBeLessThanOrEqual(MAXIMUM_MESSAGE_LENGTH);
}

it.each(routeNames.filter(hasFields))('%s accepts or refuses unusual field values', async (routeName) => {
  const account = await getAccount(routeName);
  const fieldMutations = createFieldMutations(buildSampleRequest(routeName, account.ids));

  const property = fc.asyncProperty(fieldMutations, async (mutations) => {
    expectSuccessOrClientError(routeName, await sendMutatedFields(routeName, account, mutations));
  });

  await fc.assert(property, FUZZ_OPTIONS);
});

it.each(routeNames.filter((name) => !isRead(name)))(
  '%s accepts or refuses a damaged payload',
  async (routeName) => {
    const { ids, headers } = await getAccount(routeName);

    const property = fc.asyncProperty(payloadMutations, async (mutation) => {
      const request = encodeRequest(routeName, buildSampleRequest(routeName, ids), headers);
      expectSuccessOrClientError(routeName, await injectRequest(applyPayloadMutation(request, mutation)));
    });

    await fc.assert(property, FUZZ_OPTIONS);
  },
);

it('serves each read route after writes with unusual field values', async () => {
  const account = await createSampleAccount(testApp);
  const userRouteNames = Object.keys(USER_REQUESTS);
  const writes = userRouteNames
    .filter((name) => /^(POST|PUT|PATCH) /.test(name) && hasFields(name))
    .map((name) => fc.tuple(fc.constant(name), createFieldMutations(buildSampleRequest(name, account.ids))));

  const property = fc.asyncProperty(fc.tuple(...writes), async (mutatedWrites) => {
    for (const [routeName, mutations] of mutatedWrites)
      await sendMutatedFields(routeName, account, mutations);
    for (const routeName of userRouteNames.filter(isRead)) {
      expect((await sendMutatedFields(routeName, account, [])).statusCode, routeName).toBe(200);
    }
  });

  await fc.assert(property, { ...FUZZ_OPTIONS, numRuns: Math.ceil(RUN_COUNT / 5) });
});
