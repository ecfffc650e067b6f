import { getCrop } from '@plotling/core/catalogue/crops';
import type { Placement } from '@plotling/core/contracts/beds';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { getCellStyle } from './bedGeometry';
import { CellMarker } from './CellMarker';
import { CropDisc } from './CropDisc';
import { GrowthRing } from './GrowthRing';

export interface PlantCellStatus {
  /** Follows the crop's name in the accessibility label. */
  label: string;
  /** Drawn on a corner marker. */
  icon?: IconName;
  tone?: Tone;
  /** A planned plant is faded. */
  isPlanned?: boolean;
  /** From 0 to 1, drawn as a ring. */
  growthProgress?: number;
}

interface BedGridPlantProps {
  plant: Placement;
  cellSize: number;
  status?: PlantCellStatus;
  onPress?: (plantId: string) => void;
}

export function BedGridPlant({ plant, cellSize, status, onPress }: BedGridPlantProps): ReactElement {
  const style = getCellStyle(plant, cellSize);
  const content = (
    <>
      <CropDisc cropId={plant.cropId} cellSize={cellSize} isFaded={status?.isPlanned} />
      {status?.growthProgress !== undefined && (
        <GrowthRing progress={status.growthProgress} cellSize={cellSize} />
      )}
      {status?.icon && <CellMarker icon={status.icon} tone={status.tone ?? 'primary'} cellSize={cellSize} />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  const { name } = getCrop(plant.cropId);
  return (
    <Touchable
      accessibilityLabel={status ? `${name}, ${status.label}` : name}
      onPress={() => onPress(plant.id)}
      style={style}
    >
      {content}
    </Touchable>
  );
}
