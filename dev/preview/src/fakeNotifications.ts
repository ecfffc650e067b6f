import type { NotificationService } from '@plotling/mobile/device/notifications';

// SCAFFOLD
export const fakeNotifications: NotificationService = {
  getPermission: async () => 'undetermined',
  requestPermission: async () => 'granted',
};
