import { randomUUID } from 'node:crypto';
import { buildCareLogInput } from '@plotling/core/test/builders';

/** Returns the body of a successful response, so that a failed set-up step is reported where it happens. */
export function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`Request failed with status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Fills cells row by row. A null entry leaves its cell empty. */
export function buildPlacements(cropIds, widthCells = 4) {
  return cropIds
    .map((cropId, index) => ({
      id: randomUUID(),
      cropId,
      cellX: index % widthCells,
      cellY: Math.floor(index / widthCells),
    }))
    .filter(({ cropId }) => cropId);
}

export function buildBedInput(overrides = {}) {
  return { name: 'Kitchen bed', widthCells: 4, lengthCells: 4, sunClass: 'full', plants: [], ...overrides };
}

/** With `plantedOn`, every plant is growing. Without it, every plant is planned. */
export async function createBed(user, { cropIds = [], plantedOn, ...fields } = {}) {
  const input = buildBedInput({ plants: buildPlacements(cropIds, fields.widthCells), ...fields });
  const bed = getSuccessBody(await user.put(`/beds/${randomUUID()}`, input));
  if (!plantedOn) return bed;
  const responses = await Promise.all(
    bed.plants.map(({ id }) => user.patch(`/plants/${id}`, { status: 'growing', plantedOn })),
  );
  return { ...bed, plants: responses.map(getSuccessBody) };
}

export async function logCare(user, fields) {
  return getSuccessBody(await user.post('/care-logs', buildCareLogInput(fields)));
}

export async function logHarvest(user, fields) {
  return getSuccessBody(
    await user.post('/harvests', {
      id: randomUUID(),
      at: '2027-05-11T09:00:00-05:00',
      weightG: 250,
      ...fields,
    }),
  );
}

export async function saveRoutine(user, bedId, tasks) {
  return getSuccessBody(
    await user.put(`/beds/${bedId}/routine`, { tasks: tasks.map((task) => ({ id: randomUUID(), ...task })) }),
  );
}

export function uploadPhoto(user, image, id = randomUUID()) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([image], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post('/media', form);
}
