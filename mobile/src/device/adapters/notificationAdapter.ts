import type { NotificationService } from '../notifications';

// SCAFFOLD
export const notificationService: NotificationService = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
};
