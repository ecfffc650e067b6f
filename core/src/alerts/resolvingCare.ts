import { isTodoOpen, type Todo } from '../care/todo';
import type { Alert } from '../contracts/alerts';
import type { CareLogInput } from '../contracts/care';
import type { Group } from './alertGroups';

type Care = Pick<CareLogInput, 'type' | 'bedId' | 'plantId'>;

export function isCompletedByCare(todo: Todo, { type, bedId, plantId }: Care): boolean {
  if (todo.kind !== 'care' || !isTodoOpen(todo)) return false;
  return todo.type === type && todo.bedId === bedId && (plantId === null || plantId === todo.plantId);
}

/** Returns the ids of the beds with an open whole-bed feeding task. */
export function findUnfedBedIds(todos: Todo[]): string[] {
  return todos
    .filter(
      (todo) => todo.kind === 'care' && todo.type === 'feed' && todo.plantId === null && isTodoOpen(todo),
    )
    .map(({ bedId }) => bedId);
}

/**
 * Returns the care that the action on `alerts`, which share one type, logs. A bed in `unfedBedIds` is
 * fed as a whole, so that its task does not ask for a second dose.
 */
export function getResolvingCare(
  alerts: Group<Pick<Alert, 'type' | 'plants'>>,
  unfedBedIds: string[],
): Care[] {
  const plants = alerts.flatMap((alert) => alert.plants);
  const bedTargets = [...new Set(plants.map(({ bedId }) => bedId))].map((bedId) => ({
    bedId,
    plantId: null,
  }));
  const plantTargets = [...new Map(plants.map(({ id, bedId }) => [id, { bedId, plantId: id }])).values()];
  switch (alerts[0].type) {
    case 'drought':
      return bedTargets.map((target) => ({ ...target, type: 'water' }));
    case 'pest':
      return bedTargets.map((target) => ({ ...target, type: 'pestCheck' }));
    case 'fertiliser':
      return [
        ...bedTargets.filter(({ bedId }) => unfedBedIds.includes(bedId)),
        ...plantTargets.filter(({ bedId }) => !unfedBedIds.includes(bedId)),
      ].map((target) => ({ ...target, type: 'feed' }));
    case 'anomaly':
      return plantTargets.map((target) => ({ ...target, type: 'pestCheck' }));
    default:
      return [];
  }
}
