import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertHistoryQuery } from '../../api/alerts';
import { useSnapshot } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ListCard } from '../ui/ListCard';
import { QueryFallback } from '../ui/QueryFallback';
import { AlertRow } from './AlertRow';
import { formatAlertStatus } from './formatAlertStatus';

const SKELETON_HEIGHTS = [76, 76, 76];

/** The closed alerts, newest first. */
export function EarlierAlerts({ hasOpenAlerts }: { hasOpenAlerts: boolean }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const today = useToday();
  const isFreeTier = useSnapshot(({ user }) => user.tier === 'free');
  const query = useAlertHistoryQuery();
  if (!query.data)
    return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact={hasOpenAlerts} />;

  if (!query.hasNextPage && query.data.every(({ outcome }) => outcome === null)) {
    // "All quiet" would mislead a Free user, whose garden no rule watches.
    if (hasOpenAlerts || isFreeTier) return null;
    return (
      <EmptyState
        illustration="no-alerts"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  return (
    <Section title={t('history.earlier')}>
      <ListCard>
        {query.data.map(
          (alert) =>
            alert.outcome && (
              <AlertRow
                key={alert.id}
                alerts={[alert]}
                subtitle={formatAlertStatus(alert, alert.outcome, today)}
              />
            ),
        )}
      </ListCard>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          label={t('history.showEarlier')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
