import type { Bed } from '../contracts/beds';
import type { Snapshot } from '../contracts/snapshot';

type JourneyGarden = Pick<Snapshot, 'journey' | 'beds'>;

/** Returns the bed saved in step 2. When it was deleted or the step was skipped, returns the first bed. */
export function findJourneyBed({ journey, beds }: JourneyGarden): Bed | undefined {
  return beds.find(({ id }) => id === journey.bedId) ?? beds[0];
}

/** Like `findJourneyBed`, among the beds that hold a planned or growing plant. */
export function findJourneyBedWithPlants({ journey, beds }: JourneyGarden): Bed | undefined {
  return findJourneyBed({ journey, beds: beds.filter(({ plants }) => plants.length > 0) });
}
