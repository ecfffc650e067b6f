import { getStepName, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { useSnapshot } from '../../api/snapshot';
import { BedStep } from '../../components/journey/bed/BedStep';
import { CropsStep } from '../../components/journey/crops/CropsStep';
import { FinishStep } from '../../components/journey/finish/FinishStep';
import { HarvestStep } from '../../components/journey/harvest/HarvestStep';
import { PlantingStep } from '../../components/journey/planting/PlantingStep';
import { RoutineStep } from '../../components/journey/routine/RoutineStep';
import { SpotStep } from '../../components/journey/spot/SpotStep';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useRouteParams } from '../../navigation/useRouteParams';

const STEP_COMPONENTS: Record<JourneyStepName, ComponentType> = {
  spot: SpotStep,
  bed: BedStep,
  crops: CropsStep,
  planting: PlantingStep,
  routine: RoutineStep,
  harvest: HarvestStep,
  finish: FinishStep,
};

export function JourneyStepScreen(): ReactElement {
  const { step } = useRouteParams<'JourneyStep'>();
  const savedStep = useSnapshot(({ journey }) => journey.step);
  const queueWrite = useQueueWrite();

  // The step is saved when it opens, so every way of leaving resumes here.
  const saveStep = useEffectEvent((openedStep: number) => {
    if (openedStep !== savedStep) void queueWrite({ type: 'updateJourney', changes: { step: openedStep } });
  });
  useEffect(() => saveStep(step), [step]);

  const Step = STEP_COMPONENTS[getStepName(step)];
  return <Step />;
}
