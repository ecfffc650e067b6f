import { getTodoList, type TodoList } from '@plotling/core/care/todoList';
import type { Climate } from '@plotling/core/contracts/climate';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { shareResults } from '../../store/shareResults';

const getMemoisedTodoList = lruMemoize(shareResults(getTodoList), shallowEqual);

function selectTodoList(
  { beds, careTasks, forecast }: Snapshot,
  climate: Climate,
  today: LocalDate,
): TodoList {
  return getMemoisedTodoList({ beds, careTasks, forecast }, climate, today);
}

/** Selects from today's list. Unchanged items keep their identity, so their rows do not re-render. */
export function useTodoList<Selection>(selectValue: (todoList: TodoList) => Selection): Selection {
  const climate = useClimate();
  const today = useToday();
  return useSnapshot((snapshot) => selectValue(selectTodoList(snapshot, climate, today)));
}
