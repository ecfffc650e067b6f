import type { CareTodo, ChoreTodo } from '@plotling/core/care/todo';
import { useRef } from 'react';
import { useLogCare } from '../../hooks/useLogCare';
import { useQueueWrite } from '../../hooks/useQueueWrite';

/** Returns a function that logs an open item or undoes a done one. It ignores a tap while the previous write is being stored. */
export function useToggleTodo(): (todo: CareTodo | ChoreTodo) => Promise<void> {
  const logCare = useLogCare();
  const queueWrite = useQueueWrite();
  const isStoring = useRef(false);

  function queueToggle(todo: CareTodo | ChoreTodo): Promise<boolean> {
    const { bedId, careLogId } = todo;
    if (careLogId) return queueWrite({ type: 'deleteCareLog', careLogId });
    if (todo.kind === 'chore') return logCare({ bedId, type: 'other', choreId: todo.choreId });
    return logCare({ bedId, type: todo.type, plantId: todo.plantId });
  }

  return async (todo) => {
    if (isStoring.current) return;
    isStoring.current = true;
    await queueToggle(todo);
    isStoring.current = false;
  };
}
