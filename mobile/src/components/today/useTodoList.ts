import { getTodoList, type TodoList } from '@plotling/core/care/todoList';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { useMemo } from 'react';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { shareResults } from '../../store/shareResults';

const getSharedTodoList = shareResults(getTodoList);

/** Unchanged items keep their identity, so their rows do not re-render. */
export function useTodoList(today: LocalDate): TodoList {
  const garden = useSnapshot(({ beds, careTasks, forecast }) => ({ beds, careTasks, forecast }));
  const climate = useClimate();
  return useMemo(() => getSharedTodoList(garden, climate, today), [garden, climate, today]);
}
