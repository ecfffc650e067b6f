import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { motion } from '../../../theme/motion';
import { createStyleHook } from '../../../theme/theme';
import { BED_PROPORTIONS } from '../../beds/bedGeometry';
import { CellMarker } from '../../beds/CellMarker';
import { CropDisc } from '../../beds/CropDisc';
import { Icon } from '../../ui/Icon';
import { RELATION_MARKERS } from '../relationMarkers';
import type { CellAppearance } from './describeCells';
import { PlantCountLabel } from './PlantCountLabel';

const POTENTIAL_ICON_RATIO = 0.22;
const POTENTIAL_TINT_OPACITY = 0.45;

export interface CellArtworkProps extends CellAppearance {
  cellSize: number;
  /** False while the cell is too small for "16×" to be read. */
  hasCount: boolean;
}

export function CellArtwork(props: CellArtworkProps & { isPressed: boolean }): ReactElement {
  const {
    cropId,
    relation,
    potentialRelation,
    hintIcon,
    isGrowing,
    isOutlined,
    isPressed,
    cellSize,
    hasCount,
  } = props;
  const styles = useStyles();
  const borderRadius = cellSize * BED_PROPORTIONS.cellRadius;
  const soilStyle = [styles.layer, { borderRadius, margin: cellSize * BED_PROPORTIONS.cellInset }];
  const tint = hintIcon ? 'hint' : relation;
  const marker = hintIcon
    ? ({ icon: hintIcon, tone: 'warning' } as const)
    : relation && RELATION_MARKERS[relation];

  return (
    <View aria-hidden style={styles.layer}>
      {tint && <View testID="cell-tint" style={[soilStyle, styles[tint]]} />}
      {potentialRelation && (
        <>
          <View style={[soilStyle, styles[potentialRelation], styles.potential]} />
          <Icon
            name={RELATION_MARKERS[potentialRelation].icon}
            color="cropDisc"
            size={cellSize * POTENTIAL_ICON_RATIO}
          />
        </>
      )}
      {cropId && <CropDisc cropId={cropId} cellSize={cellSize} isFaded={isOutlined} />}
      {isOutlined && <View style={[styles.outline, { borderRadius }]} />}
      {cropId && hasCount && <PlantCountLabel count={getCrop(cropId).plantsPerCell} cellSize={cellSize} />}
      {cropId && marker && <CellMarker {...marker} cellSize={cellSize} />}
      {isGrowing && <CellMarker icon="leaf" tone="primary" cellSize={cellSize} corner="topLeft" />}
      {isPressed && <View style={[soilStyle, styles.pressed]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The layers change during a drag, so they must not own the touch.
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  antagonist: { backgroundColor: colors.conflictCell },
  companion: { backgroundColor: colors.companionCell },
  hint: { borderWidth: 2, borderColor: colors.sun },
  potential: { opacity: POTENTIAL_TINT_OPACITY },
  outline: {
    position: 'absolute',
    inset: '8%',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onArtwork,
  },
  pressed: { backgroundColor: colors.onArtwork, opacity: 1 - motion.pressedOpacity },
}));
