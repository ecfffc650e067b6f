import type { JourneyChanges } from '@plotling/core/contracts/journey';
import { getStepName, JOURNEY_STEPS, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueueWrite } from '../../hooks/useQueueWrite';

type StepResult = Pick<JourneyChanges, 'spot' | 'bedId'>;

interface JourneyNavigation {
  openStep: (stepName: JourneyStepName) => void;
  /** Marks the step as done, stores its result and opens the next step. */
  completeStep: (stepName: Exclude<JourneyStepName, 'finish'>, result?: StepResult) => Promise<void>;
  openOverview: () => void;
  closeJourney: () => void;
}

export function useJourneyNavigation(): JourneyNavigation {
  const navigation = useNavigation();
  const queueWrite = useQueueWrite();

  // On the JourneyStep route itself, `navigate` replaces the params and pushes nothing.
  function openStep(stepName: JourneyStepName): void {
    navigation.navigate('JourneyStep', { step: JOURNEY_STEPS[stepName] });
  }

  return {
    openStep,
    async completeStep(stepName, result) {
      const completedStep = JOURNEY_STEPS[stepName];
      const step = completedStep + 1;
      const isQueued = await queueWrite({
        type: 'updateJourney',
        changes: { ...result, completedStep, step },
      });
      // The user can close the journey while a save is in progress.
      if (isQueued && navigation.isFocused()) openStep(getStepName(step));
    },
    openOverview: () => navigation.dispatch(StackActions.popTo('Journey')),
    closeJourney: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' })),
  };
}
