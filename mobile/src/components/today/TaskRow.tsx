import type { CareTodo, ChoreTodo, Todo } from '@plotling/core/care/todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/spacing';
import { CheckMark } from '../care/CheckMark';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TodoTile } from './TodoTile';
import { useToggleTodo } from './useToggleTodo';

interface TaskRowProps {
  todo: CareTodo | ChoreTodo;
  title: string;
  detail: string;
  onOpen: (todo: Todo) => void;
}

/** A checkbox that logs the item, beside a button that opens its options. */
export function TaskRow({ todo, title, detail, onOpen }: TaskRowProps): ReactElement {
  const { t } = useTranslation('today');
  const toggleTodo = useToggleTodo();
  const isDone = todo.status === 'done';

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        accessibilityLabel={`${title}, ${detail}`}
        onPress={() => toggleTodo(todo)}
        style={styles.checkbox}
      >
        <TodoTile todo={todo} />
        <Column fill style={styles.text}>
          <Text variant="bodyStrong" color={isDone ? 'textMuted' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          <Text variant="label" color={todo.status === 'overdue' ? 'harvest' : 'textMuted'}>
            {detail}
          </Text>
        </Column>
        <CheckMark isChecked={isDone} />
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        variant="plain"
        accessibilityLabel={t('options', { title })}
        isDisabled={isDone}
        onPress={() => onOpen(todo)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.lg },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control + spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { paddingLeft: spacing.md, paddingRight: spacing.xs },
});
