import { randomUUID } from 'node:crypto';
import { startSession } from '@plotling/backend/modules/auth/sessionService';
import { createBed } from '@plotling/backend/test/gardenFixtures';
import { setUpTestApp } from '@plotling/backend/test/testApp';
import { buildCareLogInput } from '@plotling/core/test/builders';
import axios, { AxiosError } from 'axios';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createApiClient } from '../../../mobile/src/api/apiClient';
import { createQueryClient } from '../../../mobile/src/api/queryClient';
import { createStore } from '../../../mobile/src/store/store';
import { openWriteQueue } from '../../../mobile/src/store/writeQueue';
import { getWriteRequest } from '../../../mobile/src/store/writes';

const SCHEDULE_COUNT = Number(process.env.QUEUE_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.QUEUE_SEED ?? 1);
const SCHEDULE_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MS = 16 * 60_000;
const PHONE_NOW = '2027-05-11T09:00:00-05:00';
const FAULTS = [
  'none',
  'dropRequest',
  'loseResponse',
  'failAfterCommit',
  'expireToken',
  'killBeforeRequest',
  'killAfterCommit',
  408,
  429,
  503,
];
const ACTIONS = ['logCare', 'logHarvest', 'undo', 'checkIn', 'renameVariety', 'restart'];

const testApp = setUpTestApp();
const sendHttpRequest = axios.getAdapter('http');

function createFailure(config, status) {
  return new AxiosError('Injected fault', AxiosError.ERR_NETWORK, config, null, status && { status, config });
}

/** The app's queue and API client. Its disk and tokens survive a restart, and each request consumes one fault. */
class Phone {
  disk = new Map();
  tokens = null;
  acceptedRequests = [];

  constructor(apiUrl, userId, faults) {
    Object.assign(this, { apiUrl, userId, faults: [...faults] });
  }

  async restartApp() {
    this.queue?.stopSending();
    this.isKilled = false;
    this.tokens ??= await startSession(this.userId, testApp.dependencies);
    axios.defaults.adapter = (config) => this.sendRequest(config);
    const session = { getTokens: () => this.tokens, setTokens: async (tokens) => (this.tokens = tokens) };
    const apiClient = createApiClient(this.apiUrl, session, { getNow: () => new Date(PHONE_NOW) });
    const storage = {
      getItem: async (key) => this.disk.get(key) ?? null,
      setItem: async (key, value) => this.disk.set(key, value),
    };
    this.store = createStore();
    this.queue = await openWriteQueue({ apiClient, store: this.store }, storage, createQueryClient());
  }

  killApp() {
    this.isKilled = true;
    this.queue.stopSending();
  }

  async sendRequest(config) {
    const fault = this.faults.shift();
    if (fault === 'killBeforeRequest') this.killApp();
    if (fault === 'killBeforeRequest' || fault === 'dropRequest') throw createFailure(config);
    if (typeof fault === 'number') throw createFailure(config, fault);
    // The phone's clock stands still, so it learns of the expiry from a real 401.
    if (fault === 'expireToken') testApp.advanceClock(TOKEN_EXPIRY_MS);

    const response = await sendHttpRequest(config);
    if (config.url !== '/auth/refresh')
      this.acceptedRequests.push(describeRequest(config.method, config.url, config.data));
    if (fault === 'killAfterCommit') this.killApp();
    if (fault === 'killAfterCommit' || fault === 'loseResponse') throw createFailure(config);
    if (fault === 'failAfterCommit') throw createFailure(config, 502);
    return response;
  }

  async syncOnce() {
    await this.queue.flushEntries();
    if (this.isKilled || this.tokens === null) await this.restartApp();
  }

  getQueueState() {
    return this.store.getState().account.writeQueue;
  }
}

/** Builds each write, and tracks what the server should hold after it. */
class GardenModel {
  records = [];
  checkInCount = 0;
  variety = '';

  constructor(bed) {
    this.bedId = bed.id;
    this.plantId = bed.plants[0].id;
  }

  logCare() {
    const careLog = buildCareLogInput({ bedId: this.bedId, at: PHONE_NOW });
    this.records.push({
      id: careLog.id,
      xp: 10,
      undoWrite: { type: 'deleteCareLog', careLogId: careLog.id },
    });
    return { type: 'createCareLog', careLog };
  }

  logHarvest() {
    const harvest = {
      id: randomUUID(),
      plantId: this.plantId,
      at: PHONE_NOW,
      weightG: 100,
      count: 0,
      note: '',
    };
    this.records.push({
      id: harvest.id,
      xp: 50,
      undoWrite: { type: 'deleteHarvest', harvestId: harvest.id },
    });
    return { type: 'createHarvest', harvest };
  }

  undo() {
    return this.records.pop()?.undoWrite ?? this.logCare();
  }

  checkIn() {
    this.checkInCount += 1;
    return { type: 'checkIn', at: `2027-04-${String(this.checkInCount).padStart(2, '0')}T09:00:00-05:00` };
  }

  renameVariety() {
    this.variety += 'x';
    return { type: 'updatePlant', plantId: this.plantId, changes: { variety: this.variety } };
  }

  getExpectedState() {
    const xp = this.records.reduce((sum, record) => sum + record.xp, 5 * this.checkInCount);
    return { recordIds: this.records.map(({ id }) => id).sort(), xp, variety: this.variety };
  }
}

function describeRequest(method, url, json = '') {
  return `${method.toUpperCase()} ${url} ${json}`;
}

/** `xp` excludes missions, which depend on the user's id. */
async function readServerState(user, plantId) {
  const paths = ['/care-logs', '/harvests', '/me', `/plants/${plantId}`];
  const [careLogs, harvests, profile, plant] = await Promise.all(
    paths.map(async (path) => (await user.get(path)).body),
  );
  const [{ missionXp }] = await testApp.queryRows(
    `select coalesce(sum(amount), 0)::int "missionXp" from xp_entries where user_id = $1 and source_key like 'mission:%'`,
    [user.id],
  );
  return {
    recordIds: [...careLogs, ...harvests].map(({ id }) => id).sort(),
    xp: profile.xp - missionXp,
    variety: plant.variety,
  };
}

async function runSchedule(apiUrl, actions, faults) {
  const user = await testApp.createUser();
  const model = new GardenModel(await createBed(user, { cropIds: ['tomato'], plantedOn: '2027-05-01' }));
  const phone = new Phone(apiUrl, user.id, faults);
  const expectedRequests = [];

  await phone.restartApp();
  for (const action of actions) {
    if (action === 'restart') {
      await phone.restartApp();
      continue;
    }
    const entry = { id: randomUUID(), queuedAt: PHONE_NOW, payload: model[action]() };
    const { method, url, data } = getWriteRequest(entry);
    expectedRequests.push(describeRequest(method, url, JSON.stringify(data)));
    await phone.queue.addEntry(entry);
    await phone.syncOnce();
  }
  // Each failed attempt consumes a fault.
  for (let attempt = 0; attempt <= faults.length; attempt++) await phone.syncOnce();
  phone.killApp();

  expect(phone.getQueueState()).toEqual({ pending: [], rejected: [] });
  expect(
    phone.acceptedRequests.filter((request, index, requests) => request !== requests[index - 1]),
  ).toEqual(expectedRequests);
  expect(await readServerState(user, model.plantId)).toEqual(model.getExpectedState());
}

it(
  `stores each write once, in order and with the right XP, in ${SCHEDULE_COUNT} fault schedules`,
  async () => {
    const apiUrl = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
    const property = fc.asyncProperty(
      fc.array(fc.constantFrom(...ACTIONS), { minLength: 3, maxLength: 12 }),
      fc.array(fc.constantFrom(...FAULTS), { minLength: 3, maxLength: 24, size: 'max' }),
      (actions, faults) => runSchedule(apiUrl, actions, faults),
    );

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  SCHEDULE_COUNT * SCHEDULE_TIMEOUT_MS,
);
