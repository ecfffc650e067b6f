import type { TicketState } from '@plotling/core/contracts/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const STYLE_BY_STATE = {
  open: { icon: 'time', tone: 'warning' },
  answered: { icon: 'chatbubble-ellipses', tone: 'primary' },
  closed: { icon: 'checkmark-circle', tone: 'info' },
} as const;

export function TicketStateTag({ state }: { state: TicketState }): ReactElement {
  const { t } = useTranslation('support');
  return <Tag label={t(`states.${state}`)} {...STYLE_BY_STATE[state]} />;
}
