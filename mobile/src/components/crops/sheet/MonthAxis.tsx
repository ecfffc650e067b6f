import { MONTHS_PER_YEAR } from '@plotling/core/dates/durations';
import { formatMonth } from '@plotling/core/dates/formatDate';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function MonthAxis(): ReactElement {
  return (
    <Row gap="none" aria-hidden>
      {Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => (
        <Text key={monthIndex} variant="caption" color="textMuted" align="center" fill>
          {formatMonth(monthIndex + 1).charAt(0)}
        </Text>
      ))}
    </Row>
  );
}
