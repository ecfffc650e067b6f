import type { Ticket } from '@plotling/core/contracts/tickets';
import { toLocalDate } from '@plotling/core/dates/localDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../locales/formatDates';
import { sizes } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TicketStateTag } from './TicketStateTag';

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const dateText = formatRelativeDate(toLocalDate(new Date(ticket.at)), useToday());
  return (
    <Touchable
      accessibilityLabel={[t(`states.${ticket.state}`), dateText, ticket.text].join(', ')}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    >
      <Card>
        <Row wrap justify="space-between">
          <TicketStateTag state={ticket.state} />
          <Text variant="caption" color="textMuted">
            {dateText}
          </Text>
        </Row>
        <Row>
          <Text numberOfLines={2} fill>
            {ticket.text}
          </Text>
          <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall} />
        </Row>
      </Card>
    </Touchable>
  );
}
