import type { CareTodo, ChoreTodo, Todo } from '@plotling/core/care/todo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { CheckMark } from '../care/CheckMark';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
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

/** A checkbox that logs the item. Its tile, or a long press, opens the item's options. */
export function TaskRow({ todo, title, detail, onOpen }: TaskRowProps): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const toggleTodo = useToggleTodo();
  const isDone = todo.status === 'done';
  const openOptions = (): void => onOpen(todo);

  return (
    <Row gap="md">
      <Touchable accessibilityLabel={t('options', { title })} disabled={isDone} onPress={openOptions}>
        <TodoTile todo={todo} />
        {!isDone && (
          <View style={styles.optionsBadge}>
            <Icon name="ellipsis-horizontal" color="textMuted" size={spacing.md} />
          </View>
        )}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        accessibilityLabel={`${title}, ${detail}`}
        onPress={() => toggleTodo(todo)}
        onLongPress={isDone ? undefined : openOptions}
        style={styles.checkbox}
      >
        <Column fill>
          <Text variant="bodyStrong" color={isDone ? 'textMuted' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          <Text variant="label" color={todo.status === 'overdue' ? 'harvest' : 'textMuted'}>
            {detail}
          </Text>
        </Column>
        <CheckMark isChecked={isDone} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  optionsBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control + spacing.md,
    paddingVertical: spacing.sm,
  },
}));
