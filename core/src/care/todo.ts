import type { Bed } from '../contracts/beds';
import type { CareTask, ChoreId } from '../contracts/care';
import type { Plant } from '../contracts/plants';
import type { LocalDate } from '../dates/localDate';
import type { WateringReason } from './wateringSchedule';

type TodoStatus = 'overdue' | 'due' | 'upcoming' | 'done';

interface TodoFields {
  /** Unique in the list, and stable across changes of `status`. */
  key: string;
  bedId: string;
  bedName: string;
  status: TodoStatus;
  /** A done item keeps the date on which it was due. */
  dueOn: LocalDate;
}

/** An occurrence of a routine's task. */
export interface CareTodo extends TodoFields, Pick<CareTask, 'type' | 'plantId' | 'intervalDays'> {
  kind: 'care';
  taskId: string;
  /** Null for a whole-bed task. */
  cropId: string | null;
  /** The date of the latest log before today. */
  lastDoneOn: LocalDate | null;
  reason: WateringReason | { type: 'snooze' } | null;
  nextRainOn: LocalDate | null;
  /** Today's log, which an undo deletes. */
  careLogId: string | null;
}

/** A one-off job before planting or in winter. */
export interface ChoreTodo extends TodoFields {
  kind: 'chore';
  choreId: ChoreId;
  /** The planned plants that need the chore. Empty in winter chores. */
  plants: Plant[];
  careLogId: string | null;
}

export interface PlantingTodo extends TodoFields {
  kind: 'planting';
  plants: Plant[];
  isDelayedByFrost: boolean;
}

/** Growing plants that have probably finished. */
export interface ClearingTodo extends TodoFields {
  kind: 'clearing';
  plants: Plant[];
}

/** A bed with growing plants and no routine. */
export interface RoutineTodo extends TodoFields {
  kind: 'routine';
}

export type Todo = CareTodo | ChoreTodo | PlantingTodo | ClearingTodo | RoutineTodo;

function getTodoStatus(dueOn: LocalDate, today: LocalDate): TodoStatus {
  if (dueOn === today) return 'due';
  return dueOn < today ? 'overdue' : 'upcoming';
}

export function createTodoFields(bed: Bed, name: string, dueOn: LocalDate, today: LocalDate): TodoFields {
  return {
    key: `${bed.id}:${name}`,
    bedId: bed.id,
    bedName: bed.name,
    status: getTodoStatus(dueOn, today),
    dueOn,
  };
}

export function isTodoOpen({ status }: Todo): boolean {
  return status === 'due' || status === 'overdue';
}
