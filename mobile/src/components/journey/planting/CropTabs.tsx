import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { ChipRow } from '../../ui/ChipRow';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface CropTabsProps {
  cropIds: string[];
  plannedCropIds: string[];
  selectedCropId: string;
  onSelect: (cropId: string) => void;
}

export function CropTabs({ cropIds, plannedCropIds, selectedCropId, onSelect }: CropTabsProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  return (
    <ChipRow>
      <Row role="tablist">
        {cropIds.map((cropId) => {
          const { name } = getCrop(cropId);
          const isPlanted = !plannedCropIds.includes(cropId);
          return (
            <Touchable
              key={cropId}
              role="tab"
              aria-selected={cropId === selectedCropId}
              accessibilityLabel={isPlanted ? t('planting.cropPlanted', { crop: name }) : name}
              onPress={() => onSelect(cropId)}
              style={[styles.tab, cropId === selectedCropId && styles.selected]}
            >
              <CropIllustration cropId={cropId} size={sizes.iconLarge} />
              <Text variant="labelStrong">{name}</Text>
              {isPlanted && <Icon name="checkmark-circle" color="primary" size={sizes.iconSmall} />}
            </Touchable>
          );
        })}
      </Row>
    </ChipRow>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tab: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
