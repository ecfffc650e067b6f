import { getCrop } from '@plotling/core/catalogue/crops';
import type { Cell } from '@plotling/core/contracts/beds';
import { t } from 'i18next';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { motion } from '../../../theme/motion';
import { createStyleHook } from '../../../theme/theme';
import { BED_PROPORTIONS, getCellStyle } from '../../beds/bedGeometry';
import { CellMarker } from '../../beds/CellMarker';
import { CropDisc } from '../../beds/CropDisc';
import { useDragController } from '../drag/dragContexts';
import type { CellAppearance } from './describeCells';
import { PlantCountLabel } from './PlantCountLabel';

interface PlannerCellProps extends CellAppearance {
  cellSize: number;
  /** False while the cell is too small for "16×" to be read. */
  hasCount: boolean;
  onPress: (cell: Cell) => void;
}

function getCellLabel({ cellX, cellY, cropId, relation, hintIcon, isGrowing }: CellAppearance): string {
  const position = t('planner:cell.position', { row: cellY + 1, column: cellX + 1 });
  if (!cropId) return `${position}: ${t('planner:cell.empty')}`;
  const crop = getCrop(cropId);
  const facts = [
    crop.name,
    t(isGrowing ? 'planner:growing' : 'planner:planned'),
    t('planner:perSquare', { count: crop.plantsPerCell }),
    relation && t(`planner:cell.${relation}`),
    hintIcon && t('planner:cell.hint'),
  ];
  return `${position}: ${facts.filter(Boolean).join(', ')}`;
}

function renderMarker({ relation, hintIcon, cellSize }: PlannerCellProps): ReactElement | null {
  if (relation === 'conflict') return <CellMarker icon="warning" tone="danger" cellSize={cellSize} />;
  if (hintIcon) return <CellMarker icon={hintIcon} tone="warning" cellSize={cellSize} />;
  return relation ? <CellMarker icon="heart" tone="primary" cellSize={cellSize} /> : null;
}

export const PlannerCell = memo(function PlannerCell(props: PlannerCellProps): ReactElement {
  const { cellX, cellY, cropId, relation, isGrowing, isDropTarget, cellSize, hasCount, onPress } = props;
  const styles = useStyles();
  const { isGestureActive } = useDragController();
  const borderRadius = cellSize * BED_PROPORTIONS.cellRadius;
  const soilShape = { borderRadius, inset: cellSize * BED_PROPORTIONS.cellInset };

  function handlePress(): void {
    if (!isGestureActive.get()) onPress({ cellX, cellY });
  }

  return (
    <Pressable
      role="button"
      aria-label={getCellLabel(props)}
      onPress={handlePress}
      style={getCellStyle(props, cellSize)}
    >
      {({ pressed }) => (
        <View style={styles.content}>
          {relation && <View testID="cell-tint" style={[styles.overlay, soilShape, styles[relation]]} />}
          {isDropTarget && <View style={[styles.overlay, styles.dropOutline, { borderRadius }]} />}
          {cropId && <CropDisc cropId={cropId} cellSize={cellSize} />}
          {cropId && hasCount && (
            <PlantCountLabel count={getCrop(cropId).plantsPerCell} cellSize={cellSize} />
          )}
          {cropId && renderMarker(props)}
          {isGrowing && <CellMarker icon="leaf" tone="primary" cellSize={cellSize} corner="topLeft" />}
          {pressed && <View style={[styles.overlay, soilShape, styles.pressed]} />}
        </View>
      )}
    </Pressable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  // The content changes during a drag, so the touch must belong to the cell itself.
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute' },
  conflict: { backgroundColor: colors.conflictCell },
  companion: { backgroundColor: colors.companionCell },
  dropOutline: { inset: '10%', borderWidth: 2, borderStyle: 'dashed', borderColor: colors.onArtwork },
  pressed: { backgroundColor: colors.onArtwork, opacity: 1 - motion.pressedOpacity },
}));
