import type { CareLog } from '../contracts/care';
import type { Plant } from '../contracts/plants';

export type PlantLifespan = Pick<Plant, 'id' | 'bedId' | 'plantedOn' | 'endedOn'>;

/** A whole-bed log counts for the plants that were in the soil on its date. */
export function isLogOfPlant(
  { bedId, plantId, localDate }: Pick<CareLog, 'bedId' | 'plantId' | 'localDate'>,
  plant: PlantLifespan,
): boolean {
  if (plantId !== null) return plantId === plant.id;
  return (
    bedId === plant.bedId &&
    plant.plantedOn !== null &&
    plant.plantedOn <= localDate &&
    (plant.endedOn === null || localDate <= plant.endedOn)
  );
}
