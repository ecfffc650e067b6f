import NetInfo from '@react-native-community/netinfo';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getFailureCode } from '../../api/apiErrors';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => unknown };
  skeletonHeights: readonly number[];
  isCompact?: boolean;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeletonHeights, isCompact }: QueryFallbackProps): ReactElement {
  if (query.fetchStatus === 'paused')
    return <ErrorState failureCode="network" onRetry={NetInfo.refresh} isCompact={isCompact} />;
  if (query.error && query.fetchStatus === 'idle')
    return (
      <ErrorState failureCode={getFailureCode(query.error)} onRetry={query.refetch} isCompact={isCompact} />
    );
  return <Skeleton cardHeights={skeletonHeights} />;
}
