import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../hooks/useRuntime';

/** Opens the alert or ticket of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      notifications.addTapListener(({ alertId, ticketId }) => {
        // The cache may predate the notification.
        void queryClient.invalidateQueries();
        if (alertId) navigation.navigate('Alert', { alertId });
        if (ticketId) navigation.navigate('Ticket', { ticketId });
      }),
    [notifications, navigation, queryClient],
  );
}
