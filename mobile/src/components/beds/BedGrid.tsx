import type { BedLayout } from '@plotling/core/contracts/beds';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';
import type { ReactElement } from 'react';

interface BedGridProps {
  bed: BedLayout;
  /** The grid fills the available width, up to this height. */
  maximumHeight?: number;
  /** Without it, the grid is one decorative image. */
  onPlantPress?: (plantId: string) => void;
  /** Describes a plant's state. `icon` is drawn on a corner marker, and a planned plant is faded. */
  getPlantStatus?: (plantId: string) => {
    label: string;
    icon?: IconName;
    tone?: Tone;
    isPlanned?: boolean;
    growthProgress?: number;
  };
}

// SCAFFOLD: the read-only timber bed.
export function BedGrid(_props: BedGridProps): ReactElement | null {
  return null;
}
