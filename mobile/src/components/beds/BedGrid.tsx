import type { BedLayout } from '@plotling/core/contracts/beds';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../../theme/spacing';
import { BedFrame } from './BedFrame';
import { fitCellSize } from './bedGeometry';
import { BedGridPlant, type PlantCellStatus } from './BedGridPlant';

/** The margins, padding and borders around a card's content. */
const CARD_INSET = 2 * (SCREEN_MARGIN + spacing.lg + 1);

interface BedGridProps {
  bed: BedLayout;
  /** The grid fills the available width, up to this height. */
  maximumHeight?: number;
  /** Without it, the grid is one decorative image. */
  onPlantPress?: (plantId: string) => void;
  getPlantStatus?: (plantId: string) => PlantCellStatus;
}

/** A bed that cannot be edited. */
export function BedGrid({
  bed,
  maximumHeight = Infinity,
  onPlantPress,
  getPlantStatus,
}: BedGridProps): ReactElement {
  // Most grids are in a card, so starting from that width saves a second render in lists.
  const [width, setWidth] = useState(useSafeAreaFrame().width - CARD_INSET);
  const cellSize = fitCellSize(bed, { width, height: maximumHeight });

  return (
    <View
      aria-hidden={!onPlantPress}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={styles.container}
    >
      <BedFrame size={bed} cellSize={cellSize}>
        {bed.plants.map((plant) => (
          <BedGridPlant
            key={plant.id}
            plant={plant}
            cellSize={cellSize}
            status={getPlantStatus?.(plant.id)}
            onPress={onPlantPress}
          />
        ))}
      </BedFrame>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', alignItems: 'center' } });
