import type { GrowthStage } from '@plotling/core/care/growthProgress';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';

/** What `crop` needs at `stage`, and its signs of ripeness. */
export function GrowthAdvice({ crop, stage }: { crop: Crop; stage: GrowthStage }): ReactElement {
  const { t } = useTranslation('journey');
  const needsThinning = stage === 'seedling' && crop.startsFrom === 'seed';
  const care = {
    title: t('harvest.care'),
    text: needsThinning ? t('harvest.thinning', { count: crop.plantsPerCell }) : crop.guidance.care,
  };
  const ripeness = { title: t('harvest.ripeness'), text: crop.guidance.ripeness };

  return (
    <>
      {(stage === 'mature' ? [ripeness] : [care, ripeness]).map(({ title, text }) => (
        <Column key={title}>
          <Text variant="labelStrong">{title}</Text>
          <Text variant="label" color="textMuted">
            {text}
          </Text>
        </Column>
      ))}
    </>
  );
}
