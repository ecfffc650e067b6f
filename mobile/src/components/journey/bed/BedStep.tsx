import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import { useState, type ReactElement } from 'react';
import { useSnapshot } from '../../../api/snapshot';
import { useDraft } from '../../../hooks/useDraft';
import { BedPlanner } from '../../planner/BedPlanner';
import { StepHeader } from '../StepHeader';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { BedLesson } from './BedLesson';

export function BedStep(): ReactElement {
  const { completeStep } = useJourneyNavigation();
  const bed = useSnapshot(findJourneyBed);
  const spot = useSnapshot(({ journey }) => journey.spot);
  // The planner keys its draft by `bedId`, so the value must not change when a new bed is saved.
  const [initialBedId] = useState(bed?.id);
  const [hasReadLesson, setHasReadLesson] = useDraft<boolean>('journey:bedLesson');

  if (!bed && !hasReadLesson) return <BedLesson onContinue={() => setHasReadLesson(true)} />;
  return (
    <BedPlanner
      bedId={initialBedId}
      sunClass={spot?.sunClass}
      header={<StepHeader stepName="bed" />}
      onSaved={({ id }) => void completeStep('bed', { bedId: id })}
    />
  );
}
