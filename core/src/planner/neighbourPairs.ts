import { findPairing, type Pairing } from '../catalogue/pairings';
import type { BedLayout, Cell, Placement } from '../contracts/beds';
import { getCellIndex, indexPlantsByCell, isInsideBed, listNeighbours } from './cells';

/** Half of the 8 neighbours, so that each pair is visited once. */
const FORWARD_OFFSETS = [
  { deltaX: 1, deltaY: 0 },
  { deltaX: -1, deltaY: 1 },
  { deltaX: 0, deltaY: 1 },
  { deltaX: 1, deltaY: 1 },
];

export interface NeighbourPair {
  plant: Placement;
  otherPlant: Placement;
}

export interface PlantPairing extends NeighbourPair {
  pairing: Pairing;
}

export function listNeighbourPairs(layout: BedLayout): NeighbourPair[] {
  const plantsByCell = indexPlantsByCell(layout);
  const pairs: NeighbourPair[] = [];
  for (const plant of layout.plants) {
    for (const { deltaX, deltaY } of FORWARD_OFFSETS) {
      const cell = { cellX: plant.cellX + deltaX, cellY: plant.cellY + deltaY };
      const otherPlant = isInsideBed(layout, cell) && plantsByCell.get(getCellIndex(layout, cell));
      if (otherPlant) pairs.push({ plant, otherPlant });
    }
  }
  return pairs;
}

function findPairsByRelation(layout: BedLayout, relation: Pairing['relation']): PlantPairing[] {
  const pairs: PlantPairing[] = [];
  for (const { plant, otherPlant } of listNeighbourPairs(layout)) {
    const pairing = findPairing(plant.cropId, otherPlant.cropId);
    if (pairing?.relation === relation) pairs.push({ plant, otherPlant, pairing });
  }
  return pairs;
}

/** Returns each pair of antagonists in neighbouring cells once. */
export function findConflicts(layout: BedLayout): PlantPairing[] {
  return findPairsByRelation(layout, 'antagonist');
}

/** Returns each pair of companions in neighbouring cells once. */
export function findCompanions(layout: BedLayout): PlantPairing[] {
  return findPairsByRelation(layout, 'companion');
}

/** Returns a pairing that `cropId` would have in `cell`. An antagonist takes precedence over a companion. */
export function findCellPairing(layout: BedLayout, cropId: string, cell: Cell): Pairing | null {
  const pairings = listNeighbours(layout, cell).flatMap((plant) => findPairing(cropId, plant.cropId) ?? []);
  return pairings.find(({ relation }) => relation === 'antagonist') ?? pairings[0] ?? null;
}
