import type { Cell } from '@plotling/core/contracts/beds';
import { createContext, use } from 'react';
import type { View } from 'react-native';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { PlacementSource } from '../state/placementSource';
import type { Camera, CanvasMetrics, Point } from './camera';

/** Holding a crop or plant for this long lifts it. */
export const LONG_PRESS_MS = 280;

export interface Drag {
  source: PlacementSource;
  /** Null while the finger is off the bed. */
  cell: Cell | null;
}

/** A position in the window, as gesture events report it. */
export interface WindowPoint {
  absoluteX: number;
  absoluteY: number;
}

/** The state that gestures share on the UI thread. */
export interface GestureValues {
  rootRef: AnimatedRef<View>;
  viewportRef: AnimatedRef<View>;
  camera: SharedValue<Camera>;
  metrics: SharedValue<CanvasMetrics | null>;
  activeDrag: SharedValue<Drag | null>;
  /** The finger's position relative to `rootRef`. */
  pointer: SharedValue<Point>;
  /** True from the start of a drag or pan until a frame after it, so that its release is not taken for a tap. */
  isGestureActive: SharedValue<boolean>;
}

/** Every member is a worklet. */
export interface DragWorklets {
  findCell: (point: WindowPoint) => Cell | null;
  /** With a null `source`, the gesture carries nothing, as when it pans the bed. */
  startDrag: (source: PlacementSource | null, point: WindowPoint) => void;
  moveDrag: (point: WindowPoint) => void;
  /** `isReleased` is false when the system cancelled the gesture. */
  endDrag: (isReleased: boolean) => void;
}

type DragController = GestureValues & DragWorklets;

export const DragControllerContext = createContext<DragController | null>(null);
export const DragContext = createContext<Drag | null>(null);

export function useDragController(): DragController {
  return useRequiredContext(DragControllerContext, 'DragProvider');
}

/** Re-renders when a drag starts, enters another cell or ends. */
export function useDrag(): Drag | null {
  return use(DragContext);
}
