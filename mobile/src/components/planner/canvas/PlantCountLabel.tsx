import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Text } from '../../ui/Text';

/** In smaller cells, the label shrinks with the cell. */
const FULL_SCALE_CELL_SIZE = 64;

/** How many plants fit in the cell: "16×". */
export function PlantCountLabel({ count, cellSize }: { count: number; cellSize: number }): ReactElement {
  const styles = useStyles();
  const scale = Math.min(1, cellSize / FULL_SCALE_CELL_SIZE);
  return (
    <View style={[styles.pill, { transform: [{ scale }] }]}>
      <Text variant="captionStrong" color="onArtwork" allowFontScaling={false}>
        {`${count}×`}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pill: {
    position: 'absolute',
    right: '6%',
    bottom: '6%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.onCropDisc,
    transformOrigin: 'right bottom',
  },
}));
