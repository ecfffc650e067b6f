import type { Todo } from '@plotling/core/care/todo';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { memo, type ReactElement } from 'react';
import { useUnits } from '../../api/snapshot';
import { formatRelativeDate } from '../../locales/formatDates';
import { joinDetails } from '../care/recordText';
import { ListRow } from '../ui/ListRow';
import { TaskRow } from './TaskRow';
import { getTodoDetail, getTodoTitle } from './todoText';
import { TodoTile } from './TodoTile';

interface TodoRowProps {
  todo: Todo;
  today: LocalDate;
  onOpen: (todo: Todo) => void;
}

export const TodoRow = memo(function TodoRow({ todo, today, onOpen }: TodoRowProps): ReactElement {
  const title = getTodoTitle(todo);
  const detail = getTodoDetail(todo, today, useUnits());
  const isUpcoming = todo.status === 'upcoming';

  if (!isUpcoming && (todo.kind === 'care' || todo.kind === 'chore')) {
    return <TaskRow todo={todo} title={title} detail={detail} onOpen={onOpen} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={isUpcoming ? joinDetails(formatRelativeDate(todo.dueOn, today), detail) : detail}
      leading={<TodoTile todo={todo} />}
      onPress={() => onOpen(todo)}
    />
  );
});
