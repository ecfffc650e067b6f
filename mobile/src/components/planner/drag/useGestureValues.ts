import { useMemo } from 'react';
import type { View } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { INITIAL_CAMERA, type CanvasMetrics } from './camera';
import type { Drag, GestureValues } from './dragContexts';

export function useGestureValues(): GestureValues {
  const rootRef = useAnimatedRef<View>();
  const viewportRef = useAnimatedRef<View>();
  // `withTiming` mutates the object that it animates.
  const camera = useSharedValue({ ...INITIAL_CAMERA });
  const metrics = useSharedValue<CanvasMetrics | null>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const isGestureActive = useSharedValue(false);
  return useMemo(
    () => ({ rootRef, viewportRef, camera, metrics, activeDrag, pointer, isGestureActive }),
    [rootRef, viewportRef, camera, metrics, activeDrag, pointer, isGestureActive],
  );
}
