import { getCrop } from '@plotling/core/catalogue/crops';
import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import type { Tone } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/spacing';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Logo } from '../../illustrations/Logo';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { formatTotalYield } from '../seasons/formatTotalYield';

/** A season's total yield and best crop. */
export function SeasonHeadline({
  name,
  figures,
  tone,
}: {
  name: string;
  figures: SeasonFigures;
  tone: Tone;
}): ReactElement {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const bestCrop = figures.crops.find(({ harvestCount }) => harvestCount > 0);
  return (
    <Card accessible fill tone={tone} align="center" gap="xs" style={{ paddingHorizontal: spacing.sm }}>
      <Text variant="bodyStrong" color={tone}>
        {name}
      </Text>
      {bestCrop ? (
        <CropIllustration cropId={bestCrop.cropId} size={sizes.control} />
      ) : (
        <Logo size={sizes.control} />
      )}
      <Text variant="heading" align="center">
        {formatTotalYield(getSeasonTotals(figures), units)}
      </Text>
      {bestCrop && (
        <Text variant="caption" color="textMuted" align="center">
          {t('comparison.bestCrop', { name: getCrop(bestCrop.cropId).pluralName })}
        </Text>
      )}
    </Card>
  );
}
