import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketsQuery } from '../../api/tickets';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { QueryFallback } from '../ui/QueryFallback';
import { TicketCard } from './TicketCard';

const SKELETON_HEIGHTS = [112, 112];

export function TicketList(): ReactElement {
  const { t } = useTranslation('support');
  const query = useTicketsQuery();

  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />;
  if (query.data.length === 0) {
    return (
      <EmptyState illustration="support" title={t('emptyTitle')} message={t('emptyMessage')} isCompact />
    );
  }
  return (
    <>
      {query.data.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          label={t('showOlder')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
