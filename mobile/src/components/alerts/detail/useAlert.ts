import type { Alert } from '@plotling/core/contracts/alerts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAlertQuery } from '../../../api/alerts';
import { useLatestValue } from '../../../hooks/useLatestValue';
import { useOpenAlerts } from '../useOpenAlerts';

interface AlertState {
  /** Undefined until `query` has loaded it. */
  alert: Alert | undefined;
  isOpen: boolean;
  query: UseQueryResult<Alert>;
}

/** Reads an open alert from the snapshot, and any other from the backend. `alertId` must not change. */
export function useAlert(alertId: string): AlertState {
  const openAlert = useOpenAlerts().find(({ id }) => id === alertId) ?? null;
  const lastOpenAlert = useLatestValue(openAlert);
  const query = useAlertQuery(alertId, { isEnabled: openAlert === null });
  if (openAlert) return { alert: openAlert, isOpen: true, query };

  const isClosedByQueuedWrite = lastOpenAlert !== null && !query.data?.outcome;
  return {
    alert: isClosedByQueuedWrite ? { ...lastOpenAlert, outcome: 'logged' } : query.data,
    isOpen: false,
    query,
  };
}
