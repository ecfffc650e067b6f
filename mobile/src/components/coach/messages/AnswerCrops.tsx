import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function AnswerCrops({
  cropIds,
  onOpenCrop,
}: {
  cropIds: string[];
  onOpenCrop: (cropId: string) => void;
}): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  return (
    <Row align="stretch">
      {cropIds.map(getCrop).map(({ id, name }) => (
        <Touchable
          key={id}
          accessibilityLabel={t('aboutCrop', { crop: name })}
          onPress={() => onOpenCrop(id)}
          style={styles.crop}
        >
          <CropIllustration cropId={id} size={sizes.tile} />
          <Text variant="captionStrong" align="center">
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  crop: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
