import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../api/snapshot';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { TicketForm } from '../../components/support/TicketForm';
import { TicketList } from '../../components/support/TicketList';
import { LockedTeaser } from '../../components/ui/LockedTeaser';
import { useRefresh } from '../../hooks/useRefresh';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation('support');
  const hasSupport = useHasFeature('prioritySupport');
  const refreshScreen = useRefresh();
  return (
    <Screen header={<StackHeader title={t('title')} />} onRefresh={refreshScreen}>
      {hasSupport ? (
        <TicketForm />
      ) : (
        <LockedTeaser
          feature="prioritySupport"
          icon="help-buoy"
          tone="harvest"
          title={t('lockedTitle')}
          message={t('lockedMessage')}
        />
      )}
      <Section title={t('listTitle')}>
        <TicketList />
      </Section>
    </Screen>
  );
}
