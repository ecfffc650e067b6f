import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../../theme/motion';
import { INITIAL_CAMERA, zoomCamera, type CanvasMetrics } from '../drag/camera';
import { useDragController } from '../drag/dragContexts';

const TOP_LEFT_CORNER = { x: 0, y: 0 };

interface CanvasCamera {
  isZoomed: boolean;
  /** For a bed that is drawn at its maximum zoom. Scaling it down keeps the drawings sharp. */
  cameraStyle: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
}

export function useCanvasCamera(canvasMetrics: CanvasMetrics): CanvasCamera {
  const { camera, metrics } = useDragController();
  const { maximumZoom } = canvasMetrics;
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    metrics.set(canvasMetrics);
    // A factor of 1 only brings the camera within the new limits.
    camera.set(zoomCamera(camera.get(), 1, TOP_LEFT_CORNER, canvasMetrics));
  }, [canvasMetrics, metrics, camera]);

  useAnimatedReaction(
    () => camera.get().zoom > 1,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== (wasZoomed ?? false)) scheduleOnRN(setIsZoomed, isZoomedNow);
    },
  );

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom / maximumZoom }] };
  });

  function toggleZoom(): void {
    const target = isZoomed
      ? INITIAL_CAMERA
      : zoomCamera(INITIAL_CAMERA, maximumZoom, TOP_LEFT_CORNER, canvasMetrics);
    camera.set(withTiming({ ...target }, { duration: motion.standardMs }));
  }

  return { isZoomed, cameraStyle, toggleZoom };
}
