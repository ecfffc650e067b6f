import type { PushMessage } from '@plotling/core/contracts/pushes';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { collectPushes } from '../device/collectPushes';
import type { NotificationPermission } from '../device/notifications';
import { useRuntime, useServices } from '../hooks/useRuntime';
import { SNAPSHOT_QUERY_KEY } from './snapshotQuery';

const PUSHES_QUERY_KEY = ['pushes'];
const PERMISSION_QUERY_KEY = ['notificationPermission'];
const COLLECTION_INTERVAL_MS = 30_000;

/** Collects pushes on foreground and while the app stays open. A new message refetches the snapshot, which holds its alert. */
export function usePushCollection(): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: PUSHES_QUERY_KEY,
    async queryFn({ client }) {
      const knownIds = client.getQueryData<PushMessage[]>(PUSHES_QUERY_KEY)?.map(({ id }) => id);
      const messages = await collectPushes(runtime);
      if (messages.some(({ id }) => !knownIds?.includes(id)))
        void client.invalidateQueries({ queryKey: SNAPSHOT_QUERY_KEY });
      return messages;
    },
    refetchInterval: COLLECTION_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    retry: false,
    notifyOnChangeProps: [],
  });
}

/** `permission` is undefined until the phone has answered. It is read again when the user returns from the system settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
} {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess(permission) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      void queryClient.invalidateQueries({ queryKey: PUSHES_QUERY_KEY });
    },
  });
  return { permission: query.data, requestPermission: () => request.mutate() };
}
