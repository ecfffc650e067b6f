import { isTodoOpen, type CareTodo } from '@plotling/core/care/todo';
import { addLocalDays, type LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { formatDayInSentence } from './todoText';

const SNOOZE_DAY_COUNTS = [1, 3, 7];

export function SnoozeOptions({
  todo,
  onChosen,
}: {
  todo: CareTodo;
  onChosen: () => void;
}): ReactElement | null {
  const { t } = useTranslation('today');
  const today = useToday();
  const queueWrite = useQueueWrite();
  const showToast = useToast();

  function setSnooze(snoozedUntil: LocalDate | null): Promise<boolean> {
    return queueWrite({ type: 'updateCareTask', taskId: todo.taskId, changes: { snoozedUntil } });
  }

  async function chooseSnooze(snoozedUntil: LocalDate | null): Promise<void> {
    onChosen();
    if ((await setSnooze(snoozedUntil)) && snoozedUntil) {
      showToast({
        message: t('sheet.snoozedToast', { day: formatDayInSentence(snoozedUntil, today) }),
        onUndo: () => void setSnooze(null),
      });
    }
  }

  if (todo.reason?.type === 'snooze')
    return (
      <Button
        label={t('sheet.endSnooze')}
        icon="alarm-outline"
        variant="tinted"
        onPress={() => chooseSnooze(null)}
      />
    );
  if (!isTodoOpen(todo)) return null;
  return (
    <Column>
      <Text variant="labelStrong">{t('sheet.snoozeTitle')}</Text>
      <Row wrap>
        {SNOOZE_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            icon="alarm-outline"
            label={t('sheet.snoozeDays', { count })}
            onPress={() => chooseSnooze(addLocalDays(today, count))}
          />
        ))}
      </Row>
    </Column>
  );
}
