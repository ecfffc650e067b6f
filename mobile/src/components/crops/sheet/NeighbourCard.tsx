import { getCrop } from '@plotling/core/catalogue/crops';
import type { Pairing } from '@plotling/core/catalogue/pairings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const RELATION_TONES = { companion: 'primary', antagonist: 'danger' } as const;

interface NeighbourCardProps {
  cropIds: string[];
  relation: Pairing['relation'];
  onCropPress: (cropId: string) => void;
  /** Shown under the crops. */
  children?: ReactNode;
}

export function NeighbourCard({
  cropIds,
  relation,
  onCropPress,
  children,
}: NeighbourCardProps): ReactElement {
  const { t } = useTranslation('crops');
  const styles = useStyles();
  return (
    <Card tone={RELATION_TONES[relation]} style={styles.card}>
      <Row wrap gap="xs">
        {cropIds.map(getCrop).map(({ id, name }) => (
          <Touchable
            key={id}
            accessibilityLabel={t('about', { name })}
            onPress={() => onCropPress(id)}
            style={styles.chip}
          >
            <CropIllustration cropId={id} size={sizes.iconLarge} />
            <Text variant="labelStrong">{name}</Text>
          </Touchable>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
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
