import type { Cell } from '@plotling/core/contracts/beds';
import type { BedSize } from '@plotling/core/planner/cells';
import type { Dimensions } from '../../beds/bedGeometry';

/** A point this many cells beyond the outermost cells still hits them, so a near miss removes no plant. */
const EDGE_TOLERANCE_CELLS = 0.3;

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the bed's centre from the viewport's centre. At `zoom` 1, the whole bed fits. */
export interface Camera extends Point {
  zoom: number;
}

export const INITIAL_CAMERA: Camera = { zoom: 1, x: 0, y: 0 };

/** Lengths are in points, at zoom 1. */
export interface CanvasMetrics extends BedSize {
  viewport: Dimensions;
  bed: Dimensions;
  cellSize: number;
  frameWidth: number;
  maximumZoom: number;
  /** How far a zoomed bed's side can be panned into the viewport, to clear the zoom button. */
  sideMargin: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function panCamera(
  camera: Camera,
  change: Point,
  { bed, viewport, sideMargin }: CanvasMetrics,
): Camera {
  'worklet';
  const { zoom } = camera;
  if (zoom === 1) return { zoom, x: 0, y: 0 };
  const limitX = Math.max(0, (bed.width * zoom - viewport.width) / 2 + sideMargin);
  const limitY = Math.max(0, (bed.height * zoom - viewport.height) / 2);
  return {
    zoom,
    x: clampValue(camera.x + change.x, -limitX, limitX),
    y: clampValue(camera.y + change.y, -limitY, limitY),
  };
}

/** Multiplies the zoom by `factor`. The part of the bed at `focus`, a point in the viewport, stays there. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, metrics: CanvasMetrics): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom * factor, 1, metrics.maximumZoom);
  const growth = zoom / camera.zoom - 1;
  const change = {
    x: (metrics.viewport.width / 2 + camera.x - focus.x) * growth,
    y: (metrics.viewport.height / 2 + camera.y - focus.y) * growth,
  };
  return panCamera({ zoom, x: camera.x, y: camera.y }, change, metrics);
}

/** Returns the visible cell at `point`, which is relative to the viewport, or null if there is none. */
export function findCellAtPoint(point: Point, camera: Camera, metrics: CanvasMetrics): Cell | null {
  'worklet';
  const { viewport, bed, cellSize, frameWidth, widthCells, lengthCells } = metrics;
  if (point.x < 0 || point.y < 0 || point.x > viewport.width || point.y > viewport.height) return null;

  const column =
    ((point.x - viewport.width / 2 - camera.x) / camera.zoom + bed.width / 2 - frameWidth) / cellSize;
  const row =
    ((point.y - viewport.height / 2 - camera.y) / camera.zoom + bed.height / 2 - frameWidth) / cellSize;
  const overshootCells = Math.max(-column, -row, column - widthCells, row - lengthCells);
  if (overshootCells > EDGE_TOLERANCE_CELLS) return null;
  return {
    cellX: clampValue(Math.floor(column), 0, widthCells - 1),
    cellY: clampValue(Math.floor(row), 0, lengthCells - 1),
  };
}
