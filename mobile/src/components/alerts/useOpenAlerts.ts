import { isAlertExpired } from '@plotling/core/alerts/alertAccess';
import { compareUrgency } from '@plotling/core/alerts/alertGroups';
import type { Alert } from '@plotling/core/contracts/alerts';
import { useSnapshot } from '../../api/snapshot';
import { useServices } from '../../hooks/useRuntime';

/** Returns the open alerts, most urgent first. A cached snapshot may hold expired ones, which are left out. */
export function useOpenAlerts(): Alert[] {
  const { clock } = useServices();
  return useSnapshot(({ alerts }) =>
    alerts.filter((alert) => !isAlertExpired(alert, clock.getNow())).sort(compareUrgency),
  );
}
