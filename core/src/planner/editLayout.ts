import type { Hemisphere } from '../climate/climate';
import type { BedLayout, Cell, Placement } from '../contracts/beds';
import { isInsideBed, isSameCell, type BedSize } from './cells';
import type { ArrangeOptions } from './costGrid';
import { findBestCell } from './findBestCell';

/** Replaces the plant in the same cell, if there is one. */
export function addPlant<Layout extends BedLayout>(layout: Layout, newPlant: Placement): Layout {
  return { ...layout, plants: [...layout.plants.filter((plant) => !isSameCell(plant, newPlant)), newPlant] };
}

export function removePlant<Layout extends BedLayout>(layout: Layout, plantId: string): Layout {
  return { ...layout, plants: layout.plants.filter(({ id }) => id !== plantId) };
}

/** Swaps with the plant in `target`, if there is one. */
export function movePlant<Layout extends BedLayout>(layout: Layout, plantId: string, target: Cell): Layout {
  const source = layout.plants.find(({ id }) => id === plantId);
  if (!source) return layout;
  const plants = layout.plants.map((plant) => {
    if (plant === source) return { ...plant, cellX: target.cellX, cellY: target.cellY };
    return isSameCell(plant, target) ? { ...plant, cellX: source.cellX, cellY: source.cellY } : plant;
  });
  return { ...layout, plants };
}

/** Puts each of `plants` in the best free cell, in order. Those that find none are left out. */
export function addToBestCells<Layout extends BedLayout>(
  layout: Layout,
  plants: Placement[],
  hemisphere: Hemisphere,
): Layout {
  return plants.reduce((nextLayout, plant) => {
    const cell = findBestCell(nextLayout, plant.cropId, hemisphere);
    return cell ? addPlant(nextLayout, { ...plant, ...cell }) : nextLayout;
  }, layout);
}

/** Plants outside `size` move to free cells. Those that are fixed or find no cell are left out. */
export function resizeBed<Layout extends BedLayout>(
  layout: Layout,
  size: BedSize,
  { hemisphere, fixedPlantIds }: ArrangeOptions,
): Layout {
  const { widthCells, lengthCells } = size;
  const plants = layout.plants.filter((plant) => isInsideBed(size, plant));
  const displacedPlants = layout.plants.filter(
    (plant) => !isInsideBed(size, plant) && !fixedPlantIds.has(plant.id),
  );
  return addToBestCells({ ...layout, widthCells, lengthCells, plants }, displacedPlants, hemisphere);
}

export function listRemovedPlants(layout: BedLayout, nextLayout: BedLayout): Placement[] {
  const remainingIds = new Set(nextLayout.plants.map(({ id }) => id));
  return layout.plants.filter(({ id }) => !remainingIds.has(id));
}
