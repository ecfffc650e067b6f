import type { Cell } from '@plotling/core/contracts/beds';
import type { BedSize } from '@plotling/core/planner/cells';
import type { ViewStyle } from 'react-native';

/** Lengths as fractions of one cell's size. */
export const BED_PROPORTIONS = { frame: 0.16, frontEdge: 0.08, cellInset: 0.03, cellRadius: 0.12 } as const;

const MAXIMUM_CELL_SIZE = 104;

export interface Dimensions {
  width: number;
  height: number;
}

export function getBedDimensions(size: BedSize, cellSize: number): Dimensions {
  const { frame, frontEdge } = BED_PROPORTIONS;
  return {
    width: (size.widthCells + 2 * frame) * cellSize,
    height: (size.lengthCells + 2 * frame + frontEdge) * cellSize,
  };
}

/** Returns the largest cell size at which the bed fits into `bounds`. */
export function fitCellSize(size: BedSize, bounds: Dimensions): number {
  const { width, height } = getBedDimensions(size, 1);
  return Math.max(1, Math.min(bounds.width / width, bounds.height / height, MAXIMUM_CELL_SIZE));
}

/** Positions a child of `BedFrame` over `cell`, and centres its content. */
export function getCellStyle({ cellX, cellY }: Cell, cellSize: number): ViewStyle {
  return {
    position: 'absolute',
    left: (cellX + BED_PROPORTIONS.frame) * cellSize,
    top: (cellY + BED_PROPORTIONS.frame) * cellSize,
    width: cellSize,
    height: cellSize,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
