import { toLocalDate, type Instant } from '@plotling/core/dates/localDate';
import type { ReactElement, ReactNode } from 'react';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, formatTime } from '../../locales/formatDates';
import type { Tone } from '../../theme/colors';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface MessageCardProps {
  author: string;
  avatar: ReactNode;
  at: Instant;
  text: string;
  tone?: Tone;
}

export function MessageCard({ author, avatar, at, text, tone }: MessageCardProps): ReactElement {
  const dateText = formatRelativeDate(toLocalDate(new Date(at)), useToday());
  return (
    <Card tone={tone} gap="md">
      <Row gap="md">
        {avatar}
        <Column fill>
          <Text variant="bodyStrong">{author}</Text>
          <Text variant="label" color="textMuted">
            {dateText}, {formatTime(at)}
          </Text>
        </Column>
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}
