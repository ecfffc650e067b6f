import { PUSH_CHANNELS, pushTargetSchema, type PushMessage } from '@plotling/core/contracts/pushes';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alerts } from '../../locales/en/alerts';
import type { NotificationPermission, NotificationService } from '../notifications';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const channel of PUSH_CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: channel === 'support' ? alerts.supportChannel : alerts.types[channel].name,
      importance: channel === 'frost' ? HIGH : DEFAULT,
    });
  }
}

/** Android 13 reports the status `denied` before the first request, so `canAskAgain` decides. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function getTrigger({ channel, deliverAt }: PushMessage): Notifications.NotificationTriggerInput {
  if (deliverAt === null) return { channelId: channel };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: new Date(deliverAt),
    channelId: channel,
  };
}

export const notificationService: NotificationService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleNotification(message) {
    // Earlier Android versions grant permission without a request.
    await createAndroidChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: { title: message.title, body: message.body, data: message.target, sound: true },
      trigger: getTrigger(message),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(onTap) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The next listener would otherwise receive this tap again.
      Notifications.clearLastNotificationResponse();
      onTap(pushTargetSchema.parse(notification.request.content.data ?? {}));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
