import { randomUUID } from 'node:crypto';
import { INITIAL_STEP_STATE } from '../src/journey/journeyProgress';
import { INITIAL_STREAK_CHECKPOINT } from '../src/progress/streak';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const BED_ID = '00000000-0000-4000-8000-000000000002';
const SEASON_ID = '00000000-0000-4000-8000-000000000003';

/** A cold continental climate in the northern hemisphere. */
export function buildClimate(overrides = {}) {
  return {
    zone: '5a',
    lat: 45,
    lon: -93.3,
    timeZone: 'America/Chicago',
    lastFrostDate: '04-28',
    firstFrostDate: '10-10',
    monthlyNormals: {
      minC: [-13, -11, -4, 3, 10, 16, 18, 17, 12, 5, -2, -9],
      maxC: [-5, -2, 5, 14, 21, 26, 29, 27, 23, 14, 5, -2],
    },
    ...overrides,
  };
}

export function buildUser(overrides = {}) {
  return {
    id: USER_ID,
    email: 'gardener@example.com',
    displayName: '',
    tier: 'free',
    units: 'metric',
    mutedAlertTypes: [],
    ...buildClimate(),
    placeName: 'Minneapolis, MN',
    hasCustomFrostDates: false,
    xp: 0,
    rank: 1,
    streak: 0,
    freezes: 0,
    streakCheckpoint: INITIAL_STREAK_CHECKPOINT,
    lastCheckIn: null,
    createdAt: '2027-03-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildPlant(overrides = {}) {
  return {
    id: randomUUID(),
    bedId: BED_ID,
    cropId: 'tomato',
    variety: '',
    cellX: 0,
    cellY: 0,
    status: 'growing',
    plantedOn: '2027-05-01',
    endedOn: null,
    lastFedOn: null,
    lastHarvestOn: null,
    lastPhotoOn: null,
    healthScore: null,
    ...overrides,
  };
}

export function buildBed(overrides = {}) {
  return {
    id: BED_ID,
    userId: USER_ID,
    seasonId: SEASON_ID,
    name: 'Kitchen bed',
    widthCells: 4,
    lengthCells: 4,
    sunClass: 'full',
    version: 1,
    lastWateredOn: null,
    plants: [],
    ...overrides,
  };
}

export function buildCareTask(overrides = {}) {
  return {
    id: randomUUID(),
    bedId: BED_ID,
    plantId: null,
    type: 'water',
    intervalDays: 2,
    createdOn: '2027-05-01',
    snoozedUntil: null,
    recentLogs: [],
    ...overrides,
  };
}

export function buildCareLogInput(overrides = {}) {
  return {
    id: randomUUID(),
    bedId: BED_ID,
    plantId: null,
    type: 'water',
    at: '2027-05-11T09:00:00-05:00',
    note: '',
    ...overrides,
  };
}

export function buildSeason(overrides = {}) {
  return {
    id: SEASON_ID,
    userId: USER_ID,
    name: '2027',
    startDate: '2027-03-01',
    endDate: null,
    status: 'active',
    summary: null,
    ...overrides,
  };
}

export function buildJourney(overrides = {}) {
  return {
    userId: USER_ID,
    step: 1,
    stepState: INITIAL_STEP_STATE,
    completedAt: null,
    spot: null,
    bedId: null,
    ...overrides,
  };
}

export function buildSnapshot(overrides = {}) {
  return {
    user: buildUser(),
    journey: buildJourney(),
    seasons: [buildSeason()],
    beds: [],
    careTasks: [],
    alerts: [],
    forecast: null,
    recentXpEntries: [],
    weeklyMissionTallies: [],
    celebrations: [],
    ...overrides,
  };
}

export function buildCropFigures(overrides = {}) {
  return {
    cropId: 'tomato',
    plantCount: 1,
    lostPlantCount: 0,
    weightG: 0,
    itemCount: 0,
    harvestCount: 0,
    photoCount: 0,
    anomalyCount: 0,
    meanScore: null,
    ...overrides,
  };
}

export function buildSeasonFigures(overrides = {}) {
  return {
    crops: [],
    harvestMonths: [],
    careDays: [],
    careCounts: { water: 0, feed: 0, pestCheck: 0, other: 0 },
    healthWeeks: [],
    ...overrides,
  };
}
