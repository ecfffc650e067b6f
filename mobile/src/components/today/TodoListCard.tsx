import type { Todo } from '@plotling/core/care/todo';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { ClearingSheet } from '../care/ClearingSheet';
import { PlantingSheet } from '../care/PlantingSheet';
import { PagedListCard } from '../garden/PagedListCard';
import { TodoRow } from './TodoRow';
import { TodoSheet } from './TodoSheet';

/** The rows of `todos`, with the sheets that they open. Keep it mounted while `todos` is empty, so that a sheet can close. */
export function TodoListCard({ todos, initialCount }: { todos: Todo[]; initialCount: number }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [openTodo, setOpenTodo] = useState<Todo | null>(null);
  const closeSheet = (): void => setOpenTodo(null);

  const openItem = useCallback(
    (todo: Todo) => {
      if (todo.kind === 'routine') navigation.navigate('Routine', { bedId: todo.bedId });
      else setOpenTodo(todo);
    },
    [navigation],
  );

  return (
    <>
      {todos.length > 0 && (
        <PagedListCard
          items={todos}
          initialCount={initialCount}
          renderItem={(todo) => <TodoRow key={todo.key} todo={todo} today={today} onOpen={openItem} />}
        />
      )}
      <TodoSheet
        openTodo={openTodo?.kind === 'care' || openTodo?.kind === 'chore' ? openTodo : null}
        onClose={closeSheet}
      />
      <PlantingSheet plants={openTodo?.kind === 'planting' ? openTodo.plants : []} onClose={closeSheet} />
      <ClearingSheet plants={openTodo?.kind === 'clearing' ? openTodo.plants : []} onClose={closeSheet} />
    </>
  );
}
