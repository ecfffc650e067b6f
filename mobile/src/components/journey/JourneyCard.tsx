import { getStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { CompletedCard } from './card/CompletedCard';
import { HarvestOutlookCard } from './card/HarvestOutlookCard';
import { ResumeCard } from './card/ResumeCard';

/** Today's journey card. A tap resumes the saved step. */
export function JourneyCard(): ReactElement {
  const { t } = useTranslation('journey');
  const stepName = useSnapshot(({ journey }) => getStepName(journey.step));
  const isComplete = useSnapshot(({ journey }) => journey.completedAt !== null);

  if (isComplete) return <CompletedCard />;
  if (stepName === 'harvest') return <HarvestOutlookCard />;
  return <ResumeCard stepName={stepName} headline={t(`titles.${stepName}`)} />;
}
