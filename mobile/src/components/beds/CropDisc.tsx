import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { createStyleHook } from '../../theme/theme';
import { CropIllustration } from '../illustrations/CropIllustration';

/** Fractions of the cell's size. */
export const DISC_RATIO = 0.84;
const ILLUSTRATION_RATIO = 0.72;
const FADED_OPACITY = 0.62;

interface CropDiscProps {
  cropId: string;
  cellSize: number;
  isFaded?: boolean;
}

export function CropDisc({ cropId, cellSize, isFaded = false }: CropDiscProps): ReactElement {
  const styles = useStyles();
  const diameter = cellSize * DISC_RATIO;
  return (
    <View style={[styles.disc, isFaded && styles.faded, { width: diameter, height: diameter }]}>
      <CropIllustration cropId={cropId} size={cellSize * ILLUSTRATION_RATIO} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cropDisc,
  },
  faded: { opacity: FADED_OPACITY },
}));
