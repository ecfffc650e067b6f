import type { CareTodo, ChoreTodo } from '@plotling/core/care/todo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../api/snapshot';
import { useLatestValue } from '../../hooks/useLatestValue';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from '../ui/Sheet';
import { SnoozeOptions } from './SnoozeOptions';
import { getTodoArtwork } from './todoArtwork';
import { getTodoDetail, getTodoTitle } from './todoText';
import { useToggleTodo } from './useToggleTodo';

interface TodoSheetProps {
  /** Null closes the sheet. */
  openTodo: CareTodo | ChoreTodo | null;
  onClose: () => void;
}

/** Explains how to do a task, and offers to log it, snooze it or edit its routine. */
export function TodoSheet({ openTodo, onClose }: TodoSheetProps): ReactElement | null {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const today = useToday();
  const units = useUnits();
  const toggleTodo = useToggleTodo();
  const todo = useLatestValue(openTodo);
  if (!todo) return null;

  const completeTodo = (): void => {
    onClose();
    void toggleTodo(todo);
  };
  const editRoutine = (): void => {
    onClose();
    navigation.navigate('Routine', { bedId: todo.bedId });
  };

  return (
    <Sheet
      isOpen={openTodo !== null}
      onClose={onClose}
      title={getTodoTitle(todo)}
      footer={<Button label={t('sheet.markDone')} icon="checkmark" onPress={completeTodo} />}
    >
      <EmptyState
        isCompact
        illustration={getTodoArtwork(todo).illustration}
        title={getTodoDetail(todo, today, units)}
        message={todo.kind === 'care' ? t(`advice.${todo.type}`) : t(`chores.${todo.choreId}.advice`)}
      />
      {todo.kind === 'care' && (
        <>
          <SnoozeOptions todo={todo} onChosen={onClose} />
          <Button label={t('sheet.editRoutine')} icon="repeat" variant="outlined" onPress={editRoutine} />
        </>
      )}
    </Sheet>
  );
}
