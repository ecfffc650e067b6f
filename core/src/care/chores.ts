import type { Bed } from '../contracts/beds';
import { WINTER_CHORE_IDS, type ChoreId, type ChoreLog } from '../contracts/care';
import type { Climate } from '../contracts/climate';
import type { Plant } from '../contracts/plants';
import { addLocalDays, type LocalDate } from '../dates/localDate';
import { createTodoFields, type ChoreTodo } from './todo';
import { isWinter } from './winter';

const WINTER_CHORES_PER_DAY = 2;
const WINTER_CHORE_REPEAT_DAYS = 180;

/** Mulch that is spread closer to spring only slows the soil's warming. */
const MINIMUM_MULCH_DAYS = 45;

export function findChoreLog(bed: Bed, choreId: ChoreId): ChoreLog | undefined {
  return bed.choreLogs?.find((choreLog) => choreLog.choreId === choreId);
}

/** A chore is listed from `startDate` until the end of the day on which it is logged. */
export function isChoreListed(choreId: ChoreId, bed: Bed, startDate: LocalDate, today: LocalDate): boolean {
  const logDate = findChoreLog(bed, choreId)?.localDate;
  return startDate <= today && (logDate === undefined || logDate < startDate || logDate >= today);
}

export function createChoreTodo(choreId: ChoreId, bed: Bed, plants: Plant[], today: LocalDate): ChoreTodo {
  const log = findChoreLog(bed, choreId);
  const careLogId = log && log.localDate >= today ? log.id : null;
  return {
    ...createTodoFields(bed, choreId, today, today),
    kind: 'chore',
    status: careLogId ? 'done' : 'due',
    choreId,
    plants,
    careLogId,
  };
}

/** Winter chores concern the whole garden, and their logs belong to its first bed. */
export function getWinterTodos([firstBed]: readonly Bed[], climate: Climate, today: LocalDate): ChoreTodo[] {
  if (!firstBed || !isWinter(climate, today)) return [];
  const isMulchUseful = isWinter(climate, addLocalDays(today, MINIMUM_MULCH_DAYS));
  const startDate = addLocalDays(today, -WINTER_CHORE_REPEAT_DAYS);
  return WINTER_CHORE_IDS.filter((choreId) => choreId !== 'mulchBeds' || isMulchUseful)
    .filter((choreId) => isChoreListed(choreId, firstBed, startDate, today))
    .slice(0, WINTER_CHORES_PER_DAY)
    .map((choreId) => createChoreTodo(choreId, firstBed, [], today));
}
