import { findRemainingSteps } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useSnapshot } from '../../../api/snapshot';
import { Completion } from './Completion';
import { RemainingSteps } from './RemainingSteps';

export function FinishStep(): ReactElement {
  const stepNames = useSnapshot(({ journey }) => findRemainingSteps(journey));
  const [nextStepName] = stepNames;
  return nextStepName ? <RemainingSteps stepNames={stepNames} nextStepName={nextStepName} /> : <Completion />;
}
