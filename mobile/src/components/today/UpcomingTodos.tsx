import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../layout/Section';
import { TodoListCard } from './TodoListCard';
import { useTodoList } from './useTodoList';

const INITIAL_ROW_COUNT = 2;

export function UpcomingTodos(): ReactElement {
  const { t } = useTranslation('today');
  const todos = useTodoList(({ upcoming }) => upcoming);
  return (
    <>
      {todos.length > 0 && <Section title={t('upcomingTitle')} />}
      <TodoListCard todos={todos} initialCount={INITIAL_ROW_COUNT} />
    </>
  );
}
