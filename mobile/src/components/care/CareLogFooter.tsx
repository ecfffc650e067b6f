import type { CareLog } from '@plotling/core/contracts/care';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { History } from '../../api/histories';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';

const SKELETON_HEIGHTS = [72];

/** The state of the page that is still missing, or the empty state. */
export function CareLogFooter({
  history: { query, records },
}: {
  history: History<CareLog>;
}): ReactElement | null {
  const { t } = useTranslation('care');
  if (!query.data || query.hasNextPage) {
    const { error, fetchStatus, fetchNextPage } = query;
    return (
      <QueryFallback
        query={{ error, fetchStatus, refetch: () => fetchNextPage() }}
        skeletonHeights={SKELETON_HEIGHTS}
        isCompact
      />
    );
  }
  if (records.length > 0) return null;
  return (
    <ListCard>
      <ListRow
        title={t('history.emptyTitle')}
        subtitle={t('history.emptyMessage')}
        leading={<IconTile {...EVENT_STYLES.other} />}
      />
    </ListCard>
  );
}
