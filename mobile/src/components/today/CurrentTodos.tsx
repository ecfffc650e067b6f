import { groupAlerts } from '@plotling/core/alerts/alertGroups';
import { findUnfedBedIds, getResolvingCare, isCompletedByCare } from '@plotling/core/alerts/resolvingCare';
import { isTodoOpen } from '@plotling/core/care/todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAlerts } from '../alerts/useOpenAlerts';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { CheckInButton } from './CheckInButton';
import { NoPlantsCard } from './NoPlantsCard';
import { NothingDueCard } from './NothingDueCard';
import { TodoListCard } from './TodoListCard';
import { useTodoList } from './useTodoList';

const INITIAL_ROW_COUNT = 5;

/** Today's list. It leaves out the tasks that the button of the alert card above it completes. */
export function CurrentTodos({ hasPlants }: { hasPlants: boolean }): ReactElement {
  const { t } = useTranslation('today');
  const allTodos = useTodoList(({ current }) => current);
  const [urgentAlerts] = groupAlerts(useOpenAlerts());
  const alertCare = urgentAlerts ? getResolvingCare(urgentAlerts, findUnfedBedIds(allTodos)) : [];
  const todos = allTodos.filter((todo) => !alertCare.some((care) => isCompletedByCare(todo, care)));
  const doneCount = todos.filter(({ status }) => status === 'done').length;

  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Row align="baseline">
          <Text variant="heading" role="heading">
            {t('todoTitle')}
          </Text>
          {todos.length > 0 && (
            <Text variant="label" color="textMuted">
              {t(doneCount > 0 ? 'doneCount' : 'taskCount', { doneCount, count: todos.length })}
            </Text>
          )}
        </Row>
        <CheckInButton />
      </Row>
      <TodoListCard todos={todos} initialCount={INITIAL_ROW_COUNT} />
      {!hasPlants && <NoPlantsCard />}
      {hasPlants && !todos.some(isTodoOpen) && (
        <NothingDueCard hasDoneItems={doneCount > 0} hasAlerts={urgentAlerts !== undefined} />
      )}
    </Column>
  );
}
