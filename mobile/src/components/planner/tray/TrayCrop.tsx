import { getCrop } from '@plotling/core/catalogue/crops';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { radii } from '../../../theme/radii';
import { sizes } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropTile } from '../../illustrations/CropTile';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LONG_PRESS_MS, useDragController, type DragWorklets } from '../drag/dragContexts';
import { MAXIMUM_PLANNER_FONT_SCALE } from '../useIsCompact';

/** An upward movement of this length starts a drag, unless a sideways one has started scrolling first. */
const LIFT_DISTANCE = 6;
const SCROLL_DISTANCE = 14;
const SELECTION_BORDER_WIDTH = 2;

interface TrayCropProps {
  cropId: string;
  isSelected: boolean;
  isCompact: boolean;
  onPress: (cropId: string) => void;
}

function createTrayGesture(cropId: string, { startDrag, moveDrag, endDrag }: DragWorklets): ComposedGesture {
  function createPan(): PanGesture {
    return Gesture.Pan()
      .onStart((event) => startDrag({ cropId, plantId: null }, event))
      .onUpdate((event) => moveDrag(event))
      .onEnd((_event, isReleased) => endDrag(isReleased));
  }
  return Gesture.Race(
    createPan()
      .activeOffsetY(-LIFT_DISTANCE)
      .failOffsetX([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .withTestId(`drag-${cropId}`),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
  );
}

export const TrayCrop = memo(function TrayCrop({
  cropId,
  isSelected,
  isCompact,
  onPress,
}: TrayCropProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const controller = useDragController();
  const gesture = useMemo(() => createTrayGesture(cropId, controller), [cropId, controller]);
  const { name } = getCrop(cropId);

  function handlePress(): void {
    if (!controller.isGestureActive.get()) onPress(cropId);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false}>
        <Touchable
          accessibilityLabel={name}
          accessibilityHint={t('tray.hint')}
          role="radio"
          aria-checked={isSelected}
          onPress={handlePress}
          style={styles.crop}
        >
          <View style={[styles.outline, isSelected && styles.selected]}>
            <CropTile cropId={cropId} size={isCompact ? sizes.tile : sizes.control} />
          </View>
          <Text
            variant="captionStrong"
            color={isSelected ? 'primary' : 'text'}
            maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}
          >
            {name}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  crop: { alignItems: 'center' },
  outline: { borderRadius: radii.card, borderWidth: SELECTION_BORDER_WIDTH, borderColor: colors.surface },
  selected: { borderColor: colors.primary },
}));
