import { getReminderId } from '@plotling/core/contracts/pushes';
import { useEffect, useRef } from 'react';
import { useSnapshot } from '../../api/snapshot';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';

/** Cancels a frost reminder when its alert closes, also offline, and every notification at sign-out. */
export function useNotificationCancellation(): void {
  const {
    services: { notifications },
    store,
  } = useRuntime();
  const { userId } = useAccount();
  const frostAlertIds = useSnapshot(({ alerts }) =>
    alerts.filter(({ type }) => type === 'frost').map(({ id }) => id),
  );
  const previousIds = useRef(frostAlertIds);

  useEffect(() => {
    const closedIds = previousIds.current.filter((id) => !frostAlertIds.includes(id));
    previousIds.current = frostAlertIds;
    for (const id of closedIds) void notifications.cancelNotification(getReminderId(id));
  }, [frostAlertIds, notifications]);

  // Android also unmounts the app when it destroys the activity. Scheduled notifications must survive that.
  useEffect(
    () => () => {
      if (store.getState().session.userId !== userId) void notifications.clearNotifications();
    },
    [notifications, store, userId],
  );
}
