import type { PushMessage, PushTarget } from '@plotling/core/contracts/pushes';

/** `undetermined` means that the app may still ask. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Shows `message` at its `deliverAt`, or at once when that is null. It replaces a scheduled one with its id. */
  scheduleNotification: (message: PushMessage) => Promise<void>;
  /** Does nothing when no notification with `id` is scheduled. */
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels the scheduled notifications, and removes the shown ones. */
  clearNotifications: () => Promise<void>;
  /** Also reports the tap that started the app. Returns a function that removes the listener. */
  addTapListener: (onTap: (target: PushTarget) => void) => () => void;
}
