// One sample request for each route of the app, grouped by the credential that the route needs.
import { randomUUID } from 'node:crypto';
import { createLeafPhoto } from '../leafPhotos';
import type { RequestParts } from './encodeRequest';

const RECORD_NAMES = [
  'user',
  'season',
  'bed',
  'plant',
  'careTask',
  'careLog',
  'harvest',
  'alert',
  'media',
  'plantPhoto',
  'question',
  'ticket',
] as const;

export type RecordIds = Record<(typeof RECORD_NAMES)[number], string>;

/** A request refers to existing records by `ids`, and creates records with `newIds`. */
type RequestBuilders = Record<string, (ids: RecordIds, newIds: RecordIds) => RequestParts>;

export const SAMPLE_DATE = '2027-05-11';
export const SAMPLE_INSTANT = `${SAMPLE_DATE}T09:00:00-05:00`;
export const AGENT_EMAIL = 'agent@example.com';
const GUEST_EMAIL = 'guest@example.com';
const PAGE_QUERY = { limit: 50, before: '2027-06-01T00:00:00Z', beforeId: randomUUID() };
const LEAF_PHOTO = await createLeafPhoto({ width: 64 });

const buildEmptyRequest = (): RequestParts => ({});

export const PUBLIC_REQUESTS: RequestBuilders = {
  'GET /health': buildEmptyRequest,
  'GET /openapi.json': buildEmptyRequest,
  'POST /auth/code': (_ids, newIds) => ({ body: { email: `${newIds.user}@example.com` } }),
  'POST /auth/verify': () => ({ body: { email: GUEST_EMAIL, code: '123456' } }),
  'POST /auth/refresh': () => ({ body: { refreshToken: 'token' } }),
  'POST /auth/sign-out': () => ({ body: { refreshToken: 'token' } }),
  'GET /auth/providers': buildEmptyRequest,
  'GET /auth/providers/:providerId': () => ({ params: { providerId: 'google' } }),
  'POST /auth/providers/:providerId/verify': () => ({
    params: { providerId: 'google' },
    body: { code: 'code', codeVerifier: 'verifier', nonce: 'nonce-of-22-characters' },
  }),
  'GET /auth/callback': () => ({ querystring: { code: 'code', state: 'state' } }),
  'POST /auth/callback': () => ({ encoding: 'form', body: { code: 'code', state: 'state' } }),
  'GET /admin/static/*': () => ({ params: { '*': 'base.css' } }),
  'GET /admin/sign-in': buildEmptyRequest,
  'POST /admin/sign-in': () => ({ encoding: 'form', body: { email: GUEST_EMAIL } }),
  'POST /admin/verify': () => ({ encoding: 'form', body: { email: AGENT_EMAIL, code: '123456' } }),
  'POST /admin/sign-out': buildEmptyRequest,
};

export const AGENT_REQUESTS: RequestBuilders = {
  'GET /admin': () => ({ querystring: { state: 'open', pageNumber: 1, savedState: 'closed' } }),
  'GET /admin/tickets/:id': (ids) => ({ params: { id: ids.ticket } }),
  'POST /admin/tickets/:id': (ids) => ({
    encoding: 'form',
    params: { id: ids.ticket },
    body: { state: 'answered', reply: 'Water less.' },
  }),
  'GET /admin/users': () => ({ querystring: { email: GUEST_EMAIL, isSaved: true } }),
  'POST /admin/users/:id/tier': (ids) => ({
    encoding: 'form',
    params: { id: ids.user },
    body: { tier: 'cultivator' },
  }),
};

export const USER_REQUESTS: RequestBuilders = {
  'GET /today': buildEmptyRequest,
  'GET /me': buildEmptyRequest,
  'PATCH /me': () => ({
    body: {
      displayName: 'Sam',
      units: 'metric',
      mutedAlertTypes: ['pest'],
      zone: '5a',
      lat: 45,
      lon: -93.3,
      placeName: 'Minneapolis, MN',
      timeZone: 'America/Chicago',
      lastFrostDate: '04-28',
      firstFrostDate: '10-10',
      hemisphere: 'north',
    },
  }),
  'DELETE /me': buildEmptyRequest,
  'GET /support-contact': buildEmptyRequest,
  'GET /climate': () => ({ querystring: { postcode: '', country: 'US', lat: 45, lon: -93.3 } }),
  'GET /towns': () => ({ querystring: { query: 'Portland OR' } }),
  'GET /journey': buildEmptyRequest,
  'PATCH /journey': (ids) => ({
    body: { step: 3, completedStep: 2, spot: { observedSunHours: 7, sunClass: 'full' }, bedId: ids.bed },
  }),

  'GET /beds': buildEmptyRequest,
  'PUT /beds/:id': (_ids, newIds) => ({
    params: { id: newIds.bed },
    body: {
      name: 'Kitchen bed',
      widthCells: 4,
      lengthCells: 4,
      sunClass: 'full',
      version: 1,
      plants: [{ id: newIds.plant, cropId: 'tomato', cellX: 0, cellY: 0 }],
    },
  }),
  'DELETE /beds/:id': (ids) => ({ params: { id: ids.bed } }),
  'PUT /beds/:id/routine': (ids, newIds) => ({
    params: { id: ids.bed },
    body: { tasks: [{ id: newIds.careTask, plantId: ids.plant, type: 'feed', intervalDays: 14 }] },
  }),
  'PATCH /care-tasks/:id': (ids) => ({ params: { id: ids.careTask }, body: { snoozedUntil: '2027-05-13' } }),
  'GET /plants/:id': (ids) => ({ params: { id: ids.plant } }),
  'PATCH /plants/:id': (ids) => ({
    params: { id: ids.plant },
    body: { status: 'growing', plantedOn: '2027-04-01', endedOn: SAMPLE_DATE, variety: 'Roma' },
  }),
  'DELETE /plants/:id': (ids) => ({ params: { id: ids.plant } }),
  'GET /care-logs': (ids) => ({ querystring: { ...PAGE_QUERY, bedId: ids.bed, plantId: ids.plant } }),
  'POST /care-logs': (ids, newIds) => ({
    body: {
      id: newIds.careLog,
      bedId: ids.bed,
      plantId: ids.plant,
      type: 'water',
      at: SAMPLE_INSTANT,
      note: 'Dry soil',
      choreId: null,
    },
  }),
  'DELETE /care-logs/:id': (ids) => ({ params: { id: ids.careLog } }),
  'GET /harvests': (ids) => ({ querystring: { ...PAGE_QUERY, plantId: ids.plant } }),
  'POST /harvests': (ids, newIds) => ({
    body: {
      id: newIds.harvest,
      plantId: ids.plant,
      at: SAMPLE_INSTANT,
      weightG: 250,
      count: 2,
      note: 'Ripe',
    },
  }),
  'DELETE /harvests/:id': (ids) => ({ params: { id: ids.harvest } }),

  'GET /seasons': buildEmptyRequest,
  'POST /seasons': (ids) => ({ body: { previousSeasonId: ids.season } }),
  'GET /seasons/:id/beds': (ids) => ({ params: { id: ids.season } }),
  'GET /seasons/:id/figures': (ids) => ({ params: { id: ids.season } }),
  'POST /seasons/:id/summary': (ids) => ({ params: { id: ids.season } }),
  'POST /check-ins': () => ({ body: { at: SAMPLE_INSTANT } }),
  'GET /streak-days': () => ({ querystring: { month: '2027-05' } }),
  'GET /badges': buildEmptyRequest,
  'GET /missions': buildEmptyRequest,
  // Every user has the same celebration ids, so none can name another user's record.
  'DELETE /celebrations/:id': () => ({ params: { id: 'badge-first-bed' } }),

  'GET /alerts': buildEmptyRequest,
  'GET /alerts/history': () => ({ querystring: PAGE_QUERY }),
  'GET /alerts/:id': (ids) => ({ params: { id: ids.alert } }),
  'PATCH /alerts/:id': (ids) => ({ params: { id: ids.alert }, body: { state: 'dismissed' } }),
  'GET /pushes': buildEmptyRequest,

  'POST /media': (_ids, newIds) => ({ encoding: 'multipart', body: { id: newIds.media, file: LEAF_PHOTO } }),
  'GET /media/:key': (ids) => ({ params: { key: ids.media }, querystring: { size: 'thumbnail' } }),
  'POST /ai/sun': (ids) => ({ body: { photoKeys: [ids.media], observedSunHours: 7 } }),
  'POST /ai/plant-photo': (ids, newIds) => ({
    body: { id: newIds.plantPhoto, plantId: ids.plant, key: ids.media, takenAt: SAMPLE_INSTANT },
  }),
  'GET /plants/:id/photos': (ids) => ({ params: { id: ids.plant } }),
  'POST /ai/coach': (ids, newIds) => ({
    body: { id: newIds.question, text: 'Do my tomatoes need water?', photoKey: ids.media },
  }),
  'GET /coach/messages': () => ({ querystring: PAGE_QUERY }),
  'GET /coach/usage': buildEmptyRequest,

  'GET /export': buildEmptyRequest,
  'GET /tickets': () => ({ querystring: PAGE_QUERY }),
  'GET /tickets/:id': (ids) => ({ params: { id: ids.ticket } }),
  'POST /tickets': (_ids, newIds) => ({ body: { id: newIds.ticket, text: 'My basil is wilting.' } }),
};

export function generateRecordIds(): RecordIds {
  return Object.fromEntries(RECORD_NAMES.map((name) => [name, randomUUID()])) as RecordIds;
}

export function buildSampleRequest(
  routeName: string,
  ids: RecordIds,
  newIds = generateRecordIds(),
): RequestParts {
  const buildRequest = USER_REQUESTS[routeName] ?? AGENT_REQUESTS[routeName] ?? PUBLIC_REQUESTS[routeName];
  if (!buildRequest) throw new Error(`Route ${routeName} has no entry in sampleRequests.ts`);
  return buildRequest(ids, newIds);
}
