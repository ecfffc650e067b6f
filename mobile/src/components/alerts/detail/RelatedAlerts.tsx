import type { Alert } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedListCard } from '../../garden/PagedListCard';
import { Section } from '../../layout/Section';
import { AlertRow } from '../AlertRow';
import { useOpenAlerts } from '../useOpenAlerts';

const INITIAL_ROW_COUNT = 4;

/** The other open alerts of the same type, which a shared push or row also stands for. */
export function RelatedAlerts({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const relatedAlerts = useOpenAlerts().filter(({ id, type }) => type === alert.type && id !== alert.id);
  if (relatedAlerts.length === 0) return null;
  return (
    <Section title={t('detail.related')}>
      <PagedListCard
        items={relatedAlerts}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(relatedAlert) => <AlertRow key={relatedAlert.id} alerts={[relatedAlert]} />}
      />
    </Section>
  );
}
