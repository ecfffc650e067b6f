import type { BedLayout, Cell, Placement } from '../contracts/beds';

export type BedSize = Pick<BedLayout, 'widthCells' | 'lengthCells'>;

/** Returns the cells row by row, from the north-west corner. */
export function listCells({ widthCells, lengthCells }: BedSize): Cell[] {
  return Array.from({ length: widthCells * lengthCells }, (_, index) => ({
    cellX: index % widthCells,
    cellY: Math.floor(index / widthCells),
  }));
}

/** Returns the index of `cell` in `listCells(size)`. */
export function getCellIndex(size: BedSize, cell: Cell): number {
  return cell.cellY * size.widthCells + cell.cellX;
}

export function isInsideBed(size: BedSize, { cellX, cellY }: Cell): boolean {
  return cellX >= 0 && cellY >= 0 && cellX < size.widthCells && cellY < size.lengthCells;
}

export function isSameCell(cell: Cell, otherCell: Cell): boolean {
  return cell.cellX === otherCell.cellX && cell.cellY === otherCell.cellY;
}

/** A cell has 8 neighbours: diagonals count. */
export function areNeighbours(cell: Cell, otherCell: Cell): boolean {
  const deltaX = cell.cellX - otherCell.cellX;
  const deltaY = cell.cellY - otherCell.cellY;
  const squaredDistance = deltaX * deltaX + deltaY * deltaY;
  return squaredDistance === 1 || squaredDistance === 2;
}

export function findPlantAt(layout: BedLayout, cell: Cell): Placement | undefined {
  return layout.plants.find((plant) => isSameCell(plant, cell));
}

export function listNeighbours(layout: BedLayout, cell: Cell): Placement[] {
  return layout.plants.filter((plant) => areNeighbours(plant, cell));
}

/** The keys are results of `getCellIndex`. */
export function indexPlantsByCell(layout: BedLayout): Map<number, Placement> {
  return new Map(layout.plants.map((plant) => [getCellIndex(layout, plant), plant]));
}

export function listFreeCells(layout: BedLayout): Cell[] {
  const plantsByCell = indexPlantsByCell(layout);
  return listCells(layout).filter((_cell, cellIndex) => !plantsByCell.has(cellIndex));
}
