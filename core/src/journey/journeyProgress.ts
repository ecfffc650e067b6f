import { JOURNEY_STEP_COUNT, type JourneyChanges, type JourneyProgress } from '../contracts/journey';
import type { Instant } from '../dates/localDate';

export const JOURNEY_STEPS = {
  spot: 1,
  bed: 2,
  crops: 3,
  planting: 4,
  routine: 5,
  harvest: 6,
  finish: 7,
} as const;

export type JourneyStepName = keyof typeof JOURNEY_STEPS;
export const JOURNEY_STEP_NAMES = Object.keys(JOURNEY_STEPS) as JourneyStepName[];

export const INITIAL_STEP_STATE: JourneyProgress['stepState'] = Object.fromEntries(
  Object.values(JOURNEY_STEPS).map((step) => [step, 'todo']),
);

export function getStepName(step: number): JourneyStepName {
  const stepName = JOURNEY_STEP_NAMES[step - 1];
  if (!stepName) throw new Error(`step must be from 1 to ${JOURNEY_STEP_COUNT}, received ${step}`);
  return stepName;
}

export function isStepDone(journey: JourneyProgress, stepName: JourneyStepName): boolean {
  return journey.stepState[JOURNEY_STEPS[stepName]] === 'done';
}

/** Returns the steps that must be done before the last step can complete the journey. */
export function findRemainingSteps(journey: JourneyProgress): JourneyStepName[] {
  return JOURNEY_STEP_NAMES.filter((stepName) => stepName !== 'finish' && !isStepDone(journey, stepName));
}

/** The journey is complete from the first moment at which every step is done. */
export function applyJourneyChanges(
  journey: JourneyProgress,
  { completedStep, ...changes }: JourneyChanges,
  now: Instant,
): JourneyProgress {
  const stepState: JourneyProgress['stepState'] = completedStep
    ? { ...journey.stepState, [completedStep]: 'done' }
    : journey.stepState;
  const isComplete = Object.values(stepState).every((state) => state === 'done');
  return { ...journey, ...changes, stepState, completedAt: journey.completedAt ?? (isComplete ? now : null) };
}
