import type { CoachMessage } from '@plotling/core/contracts/coach';
import { formatDate } from '@plotling/core/dates/formatDate';
import { toLocalDate } from '@plotling/core/dates/localDate';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { Column } from '../../ui/Column';
import { Text } from '../../ui/Text';
import { AnswerBubble, type AnswerHandlers } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

interface MessageRowProps extends AnswerHandlers {
  message: CoachMessage;
  previousMessage: CoachMessage | undefined;
}

/** Memoised, because each keystroke in the composer renders the list. */
export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  ...handlers
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('coach');
  const today = useToday();
  const { at, text, details, photoKey } = message;
  const date = toLocalDate(new Date(at));
  const previousDate = previousMessage ? toLocalDate(new Date(previousMessage.at)) : today;

  return (
    <Column gap="md">
      {date !== previousDate && (
        <Text variant="eyebrow" color="textMuted" align="center">
          {date === today ? t('today') : formatDate(date)}
        </Text>
      )}
      {details ? (
        <AnswerBubble text={text} details={details} isFromToday={date === today} {...handlers} />
      ) : (
        <QuestionBubble text={text} photoKey={photoKey} />
      )}
    </Column>
  );
});
