import { getCrop } from '@plotling/core/catalogue/crops';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import { getRotationAdvice } from '@plotling/core/journey/rotationAdvice';
import { formatList } from '@plotling/core/text/formatList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/spacing';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CropIllustrationRow } from '../CropIllustrationRow';
import { IllustratedTip } from '../IllustratedTip';
import { useRecommendations } from '../useRecommendations';

function formatCrops(crops: Crop[], conjunction: 'and' | 'or'): string {
  return formatList(
    crops.map(({ pluralName }) => pluralName),
    conjunction,
  );
}

export function RotationCard({ grownCropIds }: { grownCropIds: string[] }): ReactElement {
  const { t } = useTranslation('journey');
  const { recommendations } = useRecommendations();
  const candidates = recommendations.filter(({ hasEnoughSun }) => hasEnoughSun).map(({ crop }) => crop);

  return (
    <ListCard>
      <IllustratedTip
        illustration="technique-rotation"
        title={t('finish.rotationTitle')}
        text={t('finish.rotation')}
      />
      {getRotationAdvice(grownCropIds.map(getCrop), candidates).map(
        ({ grownCrops, nextGroup, suggestedCrops }) => (
          <Column key={formatCrops(grownCrops, 'and')} style={styles.advice}>
            <Row>
              <CropIllustrationRow cropIds={grownCrops.map(({ id }) => id)} />
              <Icon name="arrow-forward" color="textMuted" size={sizes.iconSmall} />
              <CropIllustrationRow cropIds={suggestedCrops.map(({ id }) => id)} />
            </Row>
            <Text variant="bodyStrong">
              {t('finish.rotationAfter', { crops: formatCrops(grownCrops, 'and') })}
            </Text>
            <Text variant="label" color="textMuted">
              {t('finish.rotationNext', {
                crops: formatCrops(suggestedCrops, 'or'),
                reason: t(`finish.rotationReasons.${nextGroup}`),
              })}
            </Text>
          </Column>
        ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ advice: { paddingVertical: spacing.md } });
