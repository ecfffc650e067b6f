import { groupAlerts } from '@plotling/core/alerts/alertGroups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '../../components/alerts/AlertRow';
import { EarlierAlerts } from '../../components/alerts/EarlierAlerts';
import { LockedAlertTypes } from '../../components/alerts/LockedAlertTypes';
import { PermissionBanner } from '../../components/alerts/PermissionBanner';
import { useOpenAlerts } from '../../components/alerts/useOpenAlerts';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ui/ListCard';
import { useRefresh } from '../../hooks/useRefresh';

export function AlertHistoryScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const refreshData = useRefresh();
  const openGroups = groupAlerts(useOpenAlerts());

  return (
    <Screen header={<StackHeader title={t('title')} />} onRefresh={refreshData}>
      <PermissionBanner showsDenial />
      {openGroups.length > 0 && (
        <Section title={t('history.active')}>
          <ListCard>
            {openGroups.map((alerts) => (
              <AlertRow key={alerts[0].id} alerts={alerts} />
            ))}
          </ListCard>
        </Section>
      )}
      <EarlierAlerts hasOpenAlerts={openGroups.length > 0} />
      <LockedAlertTypes />
    </Screen>
  );
}
