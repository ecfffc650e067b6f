import { randomUUID } from 'node:crypto';
import type { Bed, SunClass } from '@plotling/core/contracts/beds';
import type { CareTask } from '@plotling/core/contracts/care';
import type { DemoSession } from './demoSession';

interface BedPlan {
  name: string;
  sunClass: SunClass;
  /** Crop ids by row and column. Null is an empty cell. */
  rows: (string | null)[][];
  routine: Pick<CareTask, 'type' | 'intervalDays'>[];
  /** The weight of each harvest by crop id, starting at maturity. */
  harvestWeightsG: Record<string, number[]>;
  /** The score of each weekly photo by crop id, ending a week before the simulation does. */
  photoScores: Record<string, number[]>;
}

export type DemoBed = Bed & BedPlan;

export const STARTER_BED: BedPlan = {
  name: 'My first bed',
  sunClass: 'full',
  rows: [
    [null, null, null, null],
    ['bush-bean', 'basil', null, null],
    [null, null, 'carrot', 'radish'],
    [null, null, null, null],
  ],
  routine: [],
  harvestWeightsG: {},
  photoScores: {},
};

export const KITCHEN_BED: BedPlan = {
  name: 'Kitchen bed',
  sunClass: 'full',
  rows: [
    ['tomato', null, 'pepper', null, 'eggplant', null],
    ['basil', null, null, null, null, 'marigold'],
    [null, 'lettuce', 'beet', 'carrot', 'onion', null],
  ],
  routine: [
    { type: 'water', intervalDays: 3 },
    { type: 'pestCheck', intervalDays: 8 },
    { type: 'feed', intervalDays: 14 },
  ],
  harvestWeightsG: {
    tomato: [900, 1700, 1450],
    pepper: [380, 620],
    eggplant: [700],
    basil: [40, 60, 90, 80],
    lettuce: [420, 560],
    beet: [750],
    carrot: [880],
  },
  photoScores: { tomato: [72, 80, 76, 82, 86], pepper: [84, 79, 83, 90] },
};

export const FENCE_BED: BedPlan = {
  name: 'By the fence',
  sunClass: 'partial',
  rows: [
    ['pea', 'snow-pea', null, null, 'kale', null],
    [null, null, 'swiss-chard', null, null, 'parsley'],
  ],
  routine: [
    { type: 'water', intervalDays: 4 },
    { type: 'feed', intervalDays: 24 },
  ],
  harvestWeightsG: { pea: [540], kale: [360], 'swiss-chard': [480] },
  photoScores: { kale: [81, 70, 78] },
};

export const EARLIER_KITCHEN_BED: BedPlan = {
  ...KITCHEN_BED,
  rows: [
    ['bush-bean', null, 'cucumber', null, null, 'kale'],
    [null, null, null, null, null, null],
    ['carrot', 'lettuce', null, 'tomato', 'basil', null],
  ],
  routine: [
    { type: 'water', intervalDays: 5 },
    { type: 'pestCheck', intervalDays: 21 },
    { type: 'feed', intervalDays: 28 },
  ],
  harvestWeightsG: {
    tomato: [750, 1300, 1000],
    cucumber: [900, 1150],
    'bush-bean': [480],
    lettuce: [390],
    carrot: [640],
  },
  photoScores: { tomato: [78, 71, 66] },
};

/** With `storedBed`, the plan replaces that bed's plants. */
export async function saveBedPlan(session: DemoSession, plan: BedPlan, storedBed?: Bed): Promise<DemoBed> {
  const { name, sunClass, rows } = plan;
  const plants = rows.flatMap((row, cellY) =>
    row.flatMap((cropId, cellX) => (cropId ? [{ id: randomUUID(), cropId, cellX, cellY }] : [])),
  );
  const bed = await session.sendRequest<Bed>('PUT', `/beds/${storedBed?.id ?? randomUUID()}`, {
    name,
    sunClass,
    widthCells: rows[0]?.length,
    lengthCells: rows.length,
    plants,
    version: storedBed?.version,
  });
  return { ...plan, ...bed };
}
