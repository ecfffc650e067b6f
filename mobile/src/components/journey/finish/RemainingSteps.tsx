import type { JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { StepCard } from '../overview/StepCard';
import { StepLayout } from '../StepLayout';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { RotationCard } from './RotationCard';

interface RemainingStepsProps {
  stepNames: JourneyStepName[];
  nextStepName: JourneyStepName;
}

export function RemainingSteps({ stepNames, nextStepName }: RemainingStepsProps): ReactElement {
  const { t } = useTranslation('journey');
  const { openStep } = useJourneyNavigation();
  return (
    <StepLayout
      stepName="finish"
      title={t('finish.lockedTitle')}
      lesson={t('finish.locked', { count: stepNames.length })}
      footer={<Button label={t(`openStep.${nextStepName}`)} onPress={() => openStep(nextStepName)} />}
    >
      {stepNames.map((stepName) => (
        <StepCard key={stepName} stepName={stepName} summary={t(`overview.hints.${stepName}`)} />
      ))}
      <RotationCard grownCropIds={[]} />
    </StepLayout>
  );
}
