import type { Ticket } from '@plotling/core/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../api/pushes';
import { sizes } from '../../theme/spacing';
import { Logo } from '../illustrations/Logo';
import { EmptyState } from '../ui/EmptyState';
import { MessageCard } from './MessageCard';

/** Shows the reply, or why there is none. */
export function TicketReply({ ticket: { state, reply, repliedAt } }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const { permission, requestPermission } = useNotificationPermission();
  const notifyAction = { label: t('ticket.notifyMe'), onPress: requestPermission };

  if (reply && repliedAt) {
    return (
      <MessageCard
        author={t('ticket.team')}
        avatar={<Logo size={sizes.tile} />}
        at={repliedAt}
        text={reply}
        tone="primary"
      />
    );
  }
  if (state === 'closed') {
    return (
      <EmptyState
        illustration="support"
        title={t('ticket.closedTitle')}
        message={t('ticket.closedMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="support"
      title={t('ticket.waitingTitle')}
      message={t('ticket.waitingMessage')}
      action={permission === 'undetermined' ? notifyAction : undefined}
    />
  );
}
