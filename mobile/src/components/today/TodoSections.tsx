import { isTodoOpen, type CareTodo, type ChoreTodo, type Todo } from '@plotling/core/care/todo';
import type { Plant } from '@plotling/core/contracts/plants';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { PlantingSheet } from '../care/PlantingSheet';
import { PagedListCard } from '../garden/PagedListCard';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';
import { RestCard } from './RestCard';
import { TodoRow } from './TodoRow';
import { TodoSheet } from './TodoSheet';
import { useTodoList } from './useTodoList';

const INITIAL_CURRENT_COUNT = 6;
const INITIAL_UPCOMING_COUNT = 2;

export function TodoSections({ hasPlants }: { hasPlants: boolean }): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const today = useToday();
  const { current, upcoming } = useTodoList(today);
  const [openTodo, setOpenTodo] = useState<CareTodo | ChoreTodo | null>(null);
  const [plantsToPlant, setPlantsToPlant] = useState<Plant[]>([]);
  const doneCount = current.filter(({ status }) => status === 'done').length;

  const openItem = useCallback(
    (todo: Todo) => {
      if (todo.kind === 'routine') navigation.navigate('Routine', { bedId: todo.bedId });
      else if (todo.kind === 'planting') setPlantsToPlant(todo.plants);
      else setOpenTodo(todo);
    },
    [navigation],
  );

  function renderRow(todo: Todo): ReactElement {
    return <TodoRow key={todo.key} todo={todo} today={today} onOpen={openItem} />;
  }

  return (
    <>
      {current.length > 0 && (
        <Section
          title={t('todoTitle')}
          trailing={
            <Text variant="label" color="textMuted">
              {doneCount > 0
                ? t('doneCount', { doneCount, count: current.length })
                : t('taskCount', { count: current.length })}
            </Text>
          }
        >
          <PagedListCard items={current} initialCount={INITIAL_CURRENT_COUNT} renderItem={renderRow} />
        </Section>
      )}
      {hasPlants && !current.some(isTodoOpen) && <RestCard hasDoneItems={doneCount > 0} today={today} />}
      {upcoming.length > 0 && (
        <Section title={t('upcomingTitle')}>
          <PagedListCard items={upcoming} initialCount={INITIAL_UPCOMING_COUNT} renderItem={renderRow} />
        </Section>
      )}
      <TodoSheet openTodo={openTodo} onClose={() => setOpenTodo(null)} />
      <PlantingSheet plants={plantsToPlant} onClose={() => setPlantsToPlant([])} />
    </>
  );
}
