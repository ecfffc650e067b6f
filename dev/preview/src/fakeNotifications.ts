import type { PushMessage, PushTarget } from '@plotling/core/contracts/pushes';
import type { NotificationPermission, NotificationService } from '@plotling/mobile/device/notifications';
import { devClock } from './devClock';

/** Set it to `denied` in the browser's storage to try that path. */
const PERMISSION_STORAGE_KEY = 'preview:notificationPermission';
const DELIVERY_CHECK_INTERVAL_MS = 500;

const messagesById = new Map<string, PushMessage>();
const tapListeners = new Set<(target: PushTarget) => void>();

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_STORAGE_KEY) ?? 'undetermined') as NotificationPermission;
}

export const fakeNotifications: NotificationService = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return readPermission();
  },
  scheduleNotification: async (message) => void messagesById.set(message.id, message),
  cancelNotification: async (id) => void messagesById.delete(id),
  clearNotifications: async () => messagesById.clear(),
  addTapListener(onTap) {
    tapListeners.add(onTap);
    return () => void tapListeners.delete(onTap);
  },
};

/** Returns the oldest notification that is due on the dev clock. */
export function getShownNotification(): PushMessage | undefined {
  return [...messagesById.values()].find(
    ({ deliverAt }) => deliverAt === null || new Date(deliverAt) <= devClock.getNow(),
  );
}

export function subscribeToNotifications(onChange: () => void): () => void {
  const timer = setInterval(onChange, DELIVERY_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function dismissNotification({ id }: PushMessage): void {
  messagesById.delete(id);
}

export function tapNotification(message: PushMessage): void {
  dismissNotification(message);
  tapListeners.forEach((onTap) => onTap(message.target));
}
