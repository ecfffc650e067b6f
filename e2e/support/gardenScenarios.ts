import {
  createBed,
  getSuccessBody,
  logCare,
  logHarvest,
  saveRoutine,
} from '@plotling/backend/test/gardenFixtures';
import { getButton, openTab } from './actions';

const FORECAST_DAY_COUNT = 10;

/** Sets mild weather. `rainMm` lists the rain of the first days, and the other days are dry. */
export async function setWeather(backend, { rainMm = [], minC = 12 } = {}) {
  const dailyRainMm = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => rainMm[index] ?? 0);
  getSuccessBody(
    await backend.put('/dev/forecast', { dailyRainMm, dailyMinTemperatureC: dailyRainMm.map(() => minC) }),
  );
}

/** Creates "Kitchen bed" with one plant and a watering task that is due. */
export async function createWateredBed(user, { cropId = 'tomato', plantedOn = '2027-05-01' } = {}) {
  const bed = await createBed(user, { cropIds: [cropId], plantedOn });
  await saveRoutine(user, bed.id, [{ type: 'water', intervalDays: 1 }]);
  return bed;
}

/** Creates two beds with routines, logs and harvests, as they stand on 11 May 2027. */
export async function createTendedGarden(user) {
  const bed = await createBed(user, {
    widthCells: 6,
    lengthCells: 3,
    cropIds: [
      'tomato',
      null,
      'pepper',
      null,
      'eggplant',
      null,
      'basil',
      null,
      null,
      null,
      null,
      'marigold',
      null,
      'lettuce',
      'radish',
      'carrot',
      'onion',
    ],
    plantedOn: '2027-04-10',
  });
  const [tomato] = bed.plants;
  const radish = bed.plants.find(({ cropId }) => cropId === 'radish');
  await user.patch(`/plants/${tomato.id}`, { variety: 'Early Girl' });
  await saveRoutine(user, bed.id, [
    { type: 'water', intervalDays: 1 },
    { type: 'feed', intervalDays: 14, plantId: tomato.id },
    { type: 'pestCheck', intervalDays: 7 },
  ]);
  await logCare(user, { bedId: bed.id, at: '2027-05-10T07:10:00-05:00' });
  await logCare(user, {
    bedId: bed.id,
    type: 'pestCheck',
    at: '2027-05-04T18:00:00-05:00',
    note: 'A few aphids on the new shoots',
  });
  await logCare(user, { bedId: bed.id, plantId: tomato.id, type: 'feed', at: '2027-04-25T09:00:00-05:00' });
  await logHarvest(user, {
    plantId: radish.id,
    weightG: 180,
    count: 6,
    at: '2027-05-08T09:00:00-05:00',
    note: 'Crisp and peppery',
  });
  await logHarvest(user, { plantId: radish.id, weightG: 120, count: 4 });

  const fenceBed = await createBed(user, {
    name: 'By the fence',
    widthCells: 6,
    lengthCells: 2,
    sunClass: 'partial',
    cropIds: ['pea', 'pea', null, null, null, null, null, null, 'lettuce', null, 'strawberry', 'strawberry'],
    plantedOn: '2027-05-01',
  });
  await saveRoutine(user, fenceBed.id, [{ type: 'water', intervalDays: 3 }]);
  await logCare(user, { bedId: fenceBed.id, at: '2027-05-10T07:20:00-05:00' });
  await acknowledgeCelebrations(user);
  return bed;
}

export async function acknowledgeCelebrations(user) {
  for (const { id } of (await user.get('/today')).body.celebrations) await user.delete(`/celebrations/${id}`);
}

export async function openBed(page, bedName = 'Kitchen bed') {
  await openTab(page, 'Garden');
  await getButton(page, bedName).tap();
}

/** Taps the plant's cell on the Bed screen. */
export function openPlant(page, cropName) {
  return getButton(page, new RegExp(`^${cropName}`))
    .first()
    .tap();
}

export async function closeSheet(page) {
  await getButton(page, 'Close').tap();
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}
