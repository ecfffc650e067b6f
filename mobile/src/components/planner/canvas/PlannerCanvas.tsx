import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SCREEN_MARGIN, spacing } from '../../../theme/spacing';
import { getBedDimensions, type Dimensions } from '../../beds/bedGeometry';
import { IconButton } from '../../ui/IconButton';
import { useDragController } from '../drag/dragContexts';
import { usePlanner } from '../state/usePlanner';
import { getCanvasMetrics } from './getCanvasMetrics';
import { PlannerGrid } from './PlannerGrid';
import { useCanvasCamera } from './useCanvasCamera';
import { useCanvasGesture } from './useCanvasGesture';

/** The viewport in which the bed is zoomed, panned and edited. */
export function PlannerCanvas(): ReactElement {
  const { t } = useTranslation('planner');
  const { editor, placement } = usePlanner();
  const { widthCells, lengthCells, plants } = editor.plan;
  const { viewportRef } = useDragController();
  const [viewport, setViewport] = useState<Dimensions>({ width: 0, height: 0 });
  const metrics = useMemo(
    () => getCanvasMetrics({ widthCells, lengthCells }, viewport),
    [widthCells, lengthCells, viewport],
  );
  const { isZoomed, cameraStyle, toggleZoom } = useCanvasCamera(metrics);
  const gesture = useCanvasGesture(plants, metrics, placement.pressCell);
  const canZoom = metrics.maximumZoom > 1;
  const drawnCellSize = metrics.cellSize * metrics.maximumZoom;

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.canvas, viewport.height === 0 && styles.unmeasured]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          ref={viewportRef}
          testID="bed-viewport"
          collapsable={false}
          onLayout={measureViewport}
          style={styles.viewport}
        >
          <Animated.View style={[styles.bed, getBedDimensions(metrics, drawnCellSize), cameraStyle]}>
            <PlannerGrid cellSize={drawnCellSize} hasCounts={isZoomed || !canZoom} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      {canZoom && (
        <View style={styles.zoomButton}>
          <IconButton
            icon={isZoomed ? 'contract' : 'expand'}
            accessibilityLabel={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            onPress={toggleZoom}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  unmeasured: { opacity: 0 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  bed: { position: 'absolute' },
  zoomButton: { position: 'absolute', right: spacing.xs, bottom: 0 },
});
