import type { BedSize } from '@plotling/core/planner/cells';
import { SCREEN_MARGIN, sizes, spacing } from '../../../theme/spacing';
import { BED_PROPORTIONS, fitCellSize, getBedDimensions, type Dimensions } from '../../beds/bedGeometry';
import type { CanvasMetrics } from '../drag/camera';

const ZOOMED_CELL_SIZE = 56;
const ZOOM_BUTTON_CLEARANCE = sizes.touchTarget + spacing.sm;

/** Fits the bed either beside or above the zoom button, whichever leaves it larger. */
function fitAroundZoomButton(size: BedSize, { width, height }: Dimensions): number {
  return Math.max(
    fitCellSize(size, { width: width - 2 * ZOOM_BUTTON_CLEARANCE, height }),
    fitCellSize(size, { width: width - 2 * SCREEN_MARGIN, height: height - 2 * sizes.touchTarget }),
  );
}

/** A bed can be zoomed only when its cells would be smaller than a touch target. */
export function getCanvasMetrics(size: BedSize, viewport: Dimensions): CanvasMetrics {
  const fittedCellSize = fitCellSize(size, {
    width: viewport.width - 2 * SCREEN_MARGIN,
    height: viewport.height,
  });
  const canZoom = fittedCellSize < sizes.touchTarget;
  const cellSize = canZoom ? fitAroundZoomButton(size, viewport) : fittedCellSize;
  return {
    ...size,
    viewport,
    bed: getBedDimensions(size, cellSize),
    cellSize,
    frameWidth: BED_PROPORTIONS.frame * cellSize,
    maximumZoom: canZoom ? ZOOMED_CELL_SIZE / cellSize : 1,
    sideMargin: ZOOM_BUTTON_CLEARANCE,
  };
}
