import { randomUUID } from 'node:crypto';
import type { Bed, SunClass } from '@plotling/core/contracts/beds';
import type { DemoSession } from './demoSession';

interface BedPlan {
  name: string;
  sunClass: SunClass;
  /** Crop ids by row and column. Null is an empty cell. */
  rows: (string | null)[][];
}

export const STARTER_BED: BedPlan = {
  name: 'My first bed',
  sunClass: 'full',
  rows: [
    [null, null, null, null],
    ['cherry-tomato', 'basil', null, null],
    [null, null, 'lettuce', 'radish'],
    [null, null, null, null],
  ],
};

export const KITCHEN_BED: BedPlan = {
  name: 'Kitchen bed',
  sunClass: 'full',
  rows: [
    ['tomato', null, 'pepper', null, 'eggplant', null],
    ['basil', null, null, null, null, 'marigold'],
    [null, 'lettuce', 'beet', 'carrot', 'onion', null],
  ],
};

export const FENCE_BED: BedPlan = {
  name: 'By the fence',
  sunClass: 'partial',
  rows: [
    ['pea', 'pea', null, null, 'kale', null],
    [null, null, 'swiss-chard', null, null, 'parsley'],
  ],
};

export const EARLIER_KITCHEN_BED: BedPlan = {
  ...KITCHEN_BED,
  rows: [
    ['bush-bean', null, 'cucumber', null, null, 'kale'],
    [null, null, null, null, null, null],
    ['carrot', 'lettuce', null, 'tomato', 'basil', null],
  ],
};

/** With `storedBed`, the plan replaces that bed's plants. */
export function saveBedPlan(
  session: DemoSession,
  { name, sunClass, rows }: BedPlan,
  storedBed?: Bed,
): Promise<Bed> {
  const plants = rows.flatMap((row, cellY) =>
    row.flatMap((cropId, cellX) => (cropId ? [{ id: randomUUID(), cropId, cellX, cellY }] : [])),
  );
  return session.sendRequest('PUT', `/beds/${storedBed?.id ?? randomUUID()}`, {
    name,
    sunClass,
    widthCells: rows[0]?.length,
    lengthCells: rows.length,
    plants,
    version: storedBed?.version,
  });
}
