import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { useDraft } from '../../../hooks/useDraft';
import { BedPlanner } from '../../planner/BedPlanner';
import { IconButton } from '../../ui/IconButton';
import { StepHeader } from '../StepHeader';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { BedAdvice } from './BedAdvice';

export function BedStep(): ReactElement {
  const { t } = useTranslation('journey');
  const { completeStep } = useJourneyNavigation();
  const bed = useSnapshot(findJourneyBed);
  const spot = useSnapshot(({ journey }) => journey.spot);
  const [isAdviceOpen = bed === undefined, setIsAdviceOpen] = useDraft<boolean>('journey:isBedAdviceOpen');

  if (isAdviceOpen) return <BedAdvice onContinue={() => setIsAdviceOpen(false)} />;
  return (
    <BedPlanner
      bedId={bed?.id}
      sunClass={spot?.sunClass}
      header={
        <StepHeader stepName="bed">
          <IconButton
            icon="bulb-outline"
            accessibilityLabel={t('bed.showAdvice')}
            onPress={() => setIsAdviceOpen(true)}
          />
        </StepHeader>
      }
      onSaved={({ id }) => void completeStep('bed', { bedId: id })}
    />
  );
}
