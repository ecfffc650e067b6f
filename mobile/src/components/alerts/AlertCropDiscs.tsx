import { getCropIds } from '@plotling/core/care/plantCycle';
import type { AlertPlant } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { CropIllustration } from '../illustrations/CropIllustration';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAXIMUM_DISC_COUNT = 3;
const DISC_SIZE = sizes.iconLarge + spacing.xs;
const DISC_OVERLAP = spacing.sm;

/** Decorative, since the alert's text names the crops. */
export function AlertCropDiscs({ plants }: { plants: AlertPlant[] }): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const cropIds = getCropIds(plants).sort();
  const shownIds = cropIds.length > MAXIMUM_DISC_COUNT ? cropIds.slice(0, MAXIMUM_DISC_COUNT - 1) : cropIds;
  return (
    <Row gap="none" aria-hidden style={styles.row}>
      {shownIds.map((cropId) => (
        <View key={cropId} style={styles.disc}>
          <CropIllustration cropId={cropId} size={DISC_SIZE - spacing.md} />
        </View>
      ))}
      {shownIds.length < cropIds.length && (
        <View style={styles.disc}>
          <Text variant="captionStrong" allowFontScaling={false}>
            {t('today.moreCrops', { count: cropIds.length - shownIds.length })}
          </Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { paddingLeft: DISC_OVERLAP },
  disc: {
    marginLeft: -DISC_OVERLAP,
    borderWidth: 1,
    borderColor: colors.border,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
