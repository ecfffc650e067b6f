export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

// SCAFFOLD: scheduling, cancelling and tap handling are missing.
export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
}
