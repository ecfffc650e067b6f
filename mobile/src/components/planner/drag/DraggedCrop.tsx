import { useEffect, type ReactElement } from 'react';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../../theme/motion';
import { radii } from '../../../theme/radii';
import { shadows } from '../../../theme/shadows';
import { createStyleHook } from '../../../theme/theme';
import { CellMarker } from '../../beds/CellMarker';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { usePlanner } from '../state/usePlanner';
import { describeDrag } from '../status/describeDrag';
import { useDragController, type Drag } from './dragContexts';

const DIAMETER = 72;
const ILLUSTRATION_SIZE = 56;
const INITIAL_SCALE = 0.7;
/** Keeps the crop visible above the finger. */
const LIFT_DISTANCE = 44;

export function DraggedCrop({ drag }: { drag: Drag }): ReactElement {
  const styles = useStyles();
  const { pointer } = useDragController();
  const { icon, tone } = describeDrag(usePlanner().editor.plan, drag);
  const liftProgress = useSharedValue(0);

  useEffect(() => {
    liftProgress.set(withTiming(1, { duration: motion.fastMs }));
  }, [liftProgress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x },
      { translateY: pointer.get().y - liftProgress.get() * LIFT_DISTANCE },
      { scale: interpolate(liftProgress.get(), [0, 1], [INITIAL_SCALE, 1]) },
    ],
  }));

  return (
    <Animated.View testID="dragged-crop" aria-hidden style={[styles.disc, animatedStyle]}>
      <CropIllustration cropId={drag.source.cropId} size={ILLUSTRATION_SIZE} />
      {(drag.cell || drag.source.plantId) && <CellMarker icon={icon} tone={tone} cellSize={DIAMETER} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  disc: {
    position: 'absolute',
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cropDisc,
    boxShadow: shadows.lifted,
    pointerEvents: 'none',
  },
}));
