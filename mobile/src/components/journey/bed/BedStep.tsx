import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import type { ReactElement } from 'react';
import { useSnapshot } from '../../../api/snapshot';
import { BedPlanner } from '../../planner/BedPlanner';
import { StepHeader } from '../StepHeader';
import { useJourneyNavigation } from '../useJourneyNavigation';

export function BedStep(): ReactElement {
  const { completeStep } = useJourneyNavigation();
  const bed = useSnapshot(findJourneyBed);
  const spot = useSnapshot(({ journey }) => journey.spot);
  return (
    <BedPlanner
      bedId={bed?.id}
      sunClass={spot?.sunClass}
      header={<StepHeader stepName="bed" />}
      onSaved={({ id }) => void completeStep('bed', { bedId: id })}
    />
  );
}
