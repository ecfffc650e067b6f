import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrerequisiteFooter } from '../PrerequisiteFooter';
import { StepLayout } from '../StepLayout';
import { useRecommendations } from '../useRecommendations';
import { Recommendations } from './Recommendations';

export function CropsWithoutBed(): ReactElement {
  const { t } = useTranslation('journey');
  const { recommendations, sunClass } = useRecommendations();
  return (
    <StepLayout
      stepName="crops"
      lesson={t('crops.lesson')}
      footer={<PrerequisiteFooter note={t('crops.noBed')} />}
    >
      <Recommendations recommendations={recommendations} sunClass={sunClass} />
    </StepLayout>
  );
}
