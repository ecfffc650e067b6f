import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuestionDraft } from '../../../api/coach';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CoachBubble } from './CoachBubble';
import { QuestionBubble } from './QuestionBubble';
import { TypingDot } from './TypingDot';

const DOT_INDEXES = [0, 1, 2];

export function PendingExchange({ question: { text, photoId } }: { question: QuestionDraft }): ReactElement {
  const { t } = useTranslation('coach');
  useAnnouncement(t('typing'));
  return (
    <Column gap="md">
      <QuestionBubble text={text.trim()} photoId={photoId} />
      <CoachBubble>
        <Row>
          <Row gap="xs">
            {DOT_INDEXES.map((index) => (
              <TypingDot key={index} index={index} />
            ))}
          </Row>
          <Text variant="label" color="textMuted">
            {t('typing')}
          </Text>
        </Row>
      </CoachBubble>
    </Column>
  );
}
