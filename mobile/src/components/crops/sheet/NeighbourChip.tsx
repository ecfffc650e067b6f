import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function NeighbourChip({ cropId, onPress }: { cropId: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation('crops');
  const styles = useStyles();
  const { name } = getCrop(cropId);
  return (
    <Touchable accessibilityLabel={t('about', { name })} onPress={onPress} style={styles.chip}>
      <CropIllustration cropId={cropId} size={sizes.iconLarge} />
      <Text variant="labelStrong">{name}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.tabBar,
    backgroundColor: colors.surface,
  },
}));
