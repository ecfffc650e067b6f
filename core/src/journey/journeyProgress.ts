import { JOURNEY_STEP_COUNT, type JourneyChanges, type JourneyProgress } from '../contracts/journey';
import type { Instant } from '../dates/localDate';

export const INITIAL_STEP_STATE: JourneyProgress['stepState'] = Object.fromEntries(
  Array.from({ length: JOURNEY_STEP_COUNT }, (_, index) => [index + 1, 'todo']),
);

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
