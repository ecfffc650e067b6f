import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketQuery } from '../../api/tickets';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { MessageCard } from '../../components/support/MessageCard';
import { TicketReply } from '../../components/support/TicketReply';
import { TicketStateTag } from '../../components/support/TicketStateTag';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Row } from '../../components/ui/Row';
import { useRefresh } from '../../hooks/useRefresh';
import { useRouteParams } from '../../navigation/useRouteParams';

const SKELETON_HEIGHTS = [160, 200];

export function TicketScreen(): ReactElement {
  const { t } = useTranslation('support');
  const { ticketId } = useRouteParams<'Ticket'>();
  const navigation = useNavigation();
  const refreshScreen = useRefresh();
  const query = useTicketQuery(ticketId);
  const ticket = query.data;

  return (
    <Screen
      header={<StackHeader title={t('ticket.title')} />}
      footer={
        <Button
          label={t('ticket.writeAgain')}
          variant="outlined"
          icon="create-outline"
          onPress={() => navigation.dispatch(StackActions.popTo('Support'))}
        />
      }
      onRefresh={refreshScreen}
    >
      {ticket ? (
        <>
          <Row>
            <TicketStateTag state={ticket.state} />
          </Row>
          <MessageCard
            author={t('ticket.you')}
            avatar={<IconTile icon="person" tone="harvest" />}
            at={ticket.at}
            text={ticket.text}
          />
          <TicketReply ticket={ticket} />
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
