import { randomUUID } from 'node:crypto';
import { BED_ID, buildBed, buildCareLogInput, buildSnapshot, USER_ID } from '@plotling/core/test/builders';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { buildTokens, createFakeServices } from '../../test/fakeServices';
import { ALWAYS_PERSISTED, createQueryClient, persistQueryCache } from '../api/queryClient';
import { SNAPSHOT_QUERY_KEY } from '../api/snapshotQuery';
import { createAccountStorage } from './accountStorage';
import { HISTORY_KEY_PREFIX } from './applyWriteToHistory';
import { getRuntime } from './runtime';
import { openWriteQueue } from './writeQueue';

const api = new MockAdapter(axios);
let runtime;
let storage;
let queryClient;
let queue;

async function startApp() {
  runtime = getRuntime(createFakeServices());
  await runtime.session.setTokens(buildTokens());
  storage = createAccountStorage(USER_ID);
  queryClient = createQueryClient();
  queue = await openWriteQueue(runtime, storage, queryClient);
}

function queueWrite(payload) {
  return queue.addEntry({ id: randomUUID(), queuedAt: '2027-05-11T09:00:00-05:00', payload });
}

async function queueCareLog() {
  const careLog = buildCareLogInput();
  await queueWrite({ type: 'createCareLog', careLog });
  return careLog.id;
}

function getQueueState() {
  return runtime.store.getState().account.writeQueue;
}

function getSentIds() {
  return api.history.post.map(({ data }) => JSON.parse(data).id);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api.reset();
  await startApp();
});

afterEach(() => {
  queue.stopSending();
  jest.useRealTimers();
});

it('syncs after twenty responses of 503', async () => {
  api.onPost().reply(() => [api.history.post.length <= 20 ? 503 : 200]);

  await queueCareLog();
  await jest.runAllTimersAsync();

  expect(getSentIds()).toHaveLength(21);
  expect(getQueueState()).toEqual({ pending: [], rejected: [] });
});

it.each([408, 429])('retries after %s', async (status) => {
  api.onPost().replyOnce(status).onPost().reply(200);

  const careLogId = await queueCareLog();
  await jest.runAllTimersAsync();

  expect(getSentIds()).toEqual([careLogId, careLogId]);
});

it('stores three entries that are added concurrently', async () => {
  api.onPost().networkError();
  await Promise.all([queueCareLog(), queueCareLog(), queueCareLog()]);

  queue.stopSending();
  await startApp();

  expect(getQueueState().pending).toHaveLength(3);
});

it('keeps the session and the queue when the refresh after a 401 returns 503', async () => {
  api.onPost('/auth/refresh').reply(503).onPost('/care-logs').reply(401);

  await queueCareLog();
  await queue.flushEntries();

  expect(runtime.session.getTokens()).not.toBeNull();
  expect(getQueueState().pending).toHaveLength(1);
});

it('sends the same id again when the app is killed during a sync', async () => {
  api
    .onPost()
    .replyOnce(() => new Promise(() => {}))
    .onPost()
    .reply(200);
  const careLogId = await queueCareLog();

  queue.stopSending();
  await startApp();
  await queue.flushEntries();

  expect(getSentIds()).toEqual([careLogId, careLogId]);
});

it('lists a refused entry with its reason and continues', async () => {
  api.onPost().replyOnce(400, { code: 'future_date' }).onPost().reply(200);

  await queueCareLog();
  await queueCareLog();
  await queue.flushEntries();

  expect(getQueueState()).toMatchObject({ pending: [], rejected: [{ failureCode: 'future_date' }] });
});

it('sends a rejected entry again on request', async () => {
  api.onPost().replyOnce(400, { code: 'future_date' }).onPost().reply(200);
  const careLogId = await queueCareLog();
  await queue.flushEntries();

  await queue.retryRejectedEntry(getQueueState().rejected[0].id);
  await queue.flushEntries();

  expect(getSentIds()).toEqual([careLogId, careLogId]);
  expect(getQueueState().rejected).toEqual([]);
});

it('does not show an entry that could not be stored', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(queueCareLog()).rejects.toThrow('disk full');

  expect(getQueueState().pending).toEqual([]);
});

it('refuses to open a queue of an unknown format version', async () => {
  await storage.setItem('writeQueue', JSON.stringify({ formatVersion: 99 }));

  await expect(startApp()).rejects.toThrow('formatVersion 99');
});

it('adds an acknowledged log to the cached history', async () => {
  const queryKey = [HISTORY_KEY_PREFIX, { type: 'bedCare', bedId: BED_ID }];
  queryClient.setQueryData(queryKey, { pages: [{ records: [], nextCursor: null }], pageParams: [{}] });
  api.onPost().reply(200);

  const careLogId = await queueCareLog();
  await queue.flushEntries();

  expect(queryClient.getQueryData(queryKey).pages[0].records).toMatchObject([{ id: careLogId }]);
});

it('keeps an acknowledged log visible when the app is killed straight after the sync', async () => {
  const queryFn = () => buildSnapshot({ beds: [buildBed()] });
  await queryClient.fetchQuery({ queryKey: SNAPSHOT_QUERY_KEY, queryFn, meta: ALWAYS_PERSISTED });
  api.onPost().reply(200);
  await queueCareLog();
  await queue.flushEntries();

  await startApp();
  await persistQueryCache(queryClient, storage);

  expect(queryClient.getQueryData(SNAPSHOT_QUERY_KEY).beds[0].lastWateredOn).toBe('2027-05-11');
});

it('restores lastWateredOn when a log is undone after a refetch', async () => {
  const buildWateredSnapshot = (lastWateredOn) => buildSnapshot({ beds: [buildBed({ lastWateredOn })] });
  queryClient.setQueryData(SNAPSHOT_QUERY_KEY, buildWateredSnapshot('2027-05-08'));
  api.onAny().reply(200);
  const careLogId = await queueCareLog();
  await queue.flushEntries();
  await queryClient.fetchQuery({
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: () => buildWateredSnapshot('2027-05-11'),
  });

  await queueWrite({ type: 'deleteCareLog', careLogId });
  await queue.flushEntries();

  expect(queryClient.getQueryData(SNAPSHOT_QUERY_KEY).beds[0].lastWateredOn).toBe('2027-05-08');
});
