import { findJourneyBedWithPlants } from '@plotling/core/journey/journeyBed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { PrerequisiteFooter } from '../PrerequisiteFooter';
import { StepLayout } from '../StepLayout';
import { BedRoutine } from './BedRoutine';
import { CareGuide } from './CareGuide';

export function RoutineStep(): ReactElement {
  const { t } = useTranslation('journey');
  const bed = useSnapshot(findJourneyBedWithPlants);
  if (bed) return <BedRoutine key={bed.id} bed={bed} />;
  return (
    <StepLayout
      stepName="routine"
      lesson={t('routine.lesson')}
      footer={<PrerequisiteFooter note={t('routine.noPlants')} />}
    >
      <CareGuide />
    </StepLayout>
  );
}
