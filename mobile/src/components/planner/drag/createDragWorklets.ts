import type { Cell } from '@plotling/core/contracts/beds';
import type { View } from 'react-native';
import { measure, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlacementSource } from '../state/placementSource';
import { findCellAtPoint, type Point } from './camera';
import type { Drag, DragWorklets, GestureValues, WindowPoint } from './dragContexts';

export interface DragEvent {
  type: 'started' | 'cellChanged' | 'released' | 'cancelled';
  drag: Drag;
}

function toViewPoint(point: WindowPoint, viewRef: AnimatedRef<View>): Point | null {
  'worklet';
  const frame = measure(viewRef);
  return frame && { x: point.absoluteX - frame.pageX, y: point.absoluteY - frame.pageY };
}

/** The drag itself runs on the UI thread. `onDragEvent` is its only call into React. */
export function createDragWorklets(
  { rootRef, viewportRef, camera, metrics, activeDrag, pointer, isGestureActive }: GestureValues,
  onDragEvent: (event: DragEvent) => void,
): DragWorklets {
  function findCell(point: WindowPoint): Cell | null {
    'worklet';
    const viewportPoint = toViewPoint(point, viewportRef);
    const canvasMetrics = metrics.get();
    return viewportPoint && canvasMetrics && findCellAtPoint(viewportPoint, camera.get(), canvasMetrics);
  }

  function trackPointer(point: WindowPoint): void {
    'worklet';
    const rootPoint = toViewPoint(point, rootRef);
    if (rootPoint) pointer.set(rootPoint);
  }

  function startDrag(source: PlacementSource | null, point: WindowPoint): void {
    'worklet';
    isGestureActive.set(true);
    if (!source) return;
    const drag = { source, cell: findCell(point) };
    trackPointer(point);
    activeDrag.set(drag);
    scheduleOnRN(onDragEvent, { type: 'started', drag });
  }

  function moveDrag(point: WindowPoint): void {
    'worklet';
    const previousDrag = activeDrag.get();
    if (!previousDrag) return;
    trackPointer(point);
    const cell = findCell(point);
    if (cell?.cellX === previousDrag.cell?.cellX && cell?.cellY === previousDrag.cell?.cellY) return;
    const drag = { source: previousDrag.source, cell };
    activeDrag.set(drag);
    scheduleOnRN(onDragEvent, { type: 'cellChanged', drag });
  }

  function endDrag(isReleased: boolean): void {
    'worklet';
    requestAnimationFrame(() => isGestureActive.set(false));
    const drag = activeDrag.get();
    activeDrag.set(null);
    if (drag) scheduleOnRN(onDragEvent, { type: isReleased ? 'released' : 'cancelled', drag });
  }

  return { findCell, startDrag, moveDrag, endDrag };
}
