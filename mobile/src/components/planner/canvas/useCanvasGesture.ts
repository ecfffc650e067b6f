import type { Cell, Placement } from '@plotling/core/contracts/beds';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, zoomCamera, type CanvasMetrics } from '../drag/camera';
import { LONG_PRESS_MS, useDragController } from '../drag/dragContexts';

const SWIPE_DISTANCE = 10;

/**
 * A long press lifts the plant under the finger. A swipe lifts it too while the whole bed is in view,
 * and pans the bed otherwise. A pinch zooms.
 */
export function useCanvasGesture(
  plants: Placement[],
  metrics: CanvasMetrics,
  onSlowTap: (cell: Cell) => void,
): ComposedGesture {
  const { camera, activeDrag, findCell, startDrag, moveDrag, endDrag } = useDragController();
  const touchedCell = useSharedValue<Cell | null>(null);

  return useMemo(() => {
    function createPan(isLongPress: boolean): PanGesture {
      return Gesture.Pan()
        .maxPointers(1)
        .onBegin((event) => touchedCell.set(findCell(event)))
        .onStart((event) => {
          const cell = touchedCell.get();
          const plant = plants.find(({ cellX, cellY }) => cellX === cell?.cellX && cellY === cell.cellY);
          const canLift = isLongPress || camera.get().zoom === 1;
          startDrag(plant && canLift ? { cropId: plant.cropId, plantId: plant.id } : null, event);
        })
        .onChange((event) => {
          if (activeDrag.get()) moveDrag(event);
          else camera.set(panCamera(camera.get(), { x: event.changeX, y: event.changeY }, metrics));
        })
        .onEnd((event, isReleased) => {
          // The long press has cancelled the cell's own press, also when there was no plant to lift.
          const cell = touchedCell.get();
          const isStationary = Math.hypot(event.translationX, event.translationY) < SWIPE_DISTANCE;
          if (cell && isLongPress && isReleased && isStationary && !activeDrag.get())
            scheduleOnRN(onSlowTap, cell);
          endDrag(isReleased);
        });
    }

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, metrics)),
    );
    return Gesture.Race(
      pinch,
      createPan(true).activateAfterLongPress(LONG_PRESS_MS),
      createPan(false).minDistance(SWIPE_DISTANCE),
    );
  }, [plants, metrics, onSlowTap, camera, activeDrag, touchedCell, findCell, startDrag, moveDrag, endDrag]);
}
