import { usePushCollection } from '../../api/pushes';
import { useNotificationCancellation } from './useNotificationCancellation';
import { useNotificationTaps } from './useNotificationTaps';

/** Connects the signed-in account to the phone's notifications. Mount it after the navigator. */
export function NotificationListener(): null {
  usePushCollection();
  useNotificationTaps();
  useNotificationCancellation();
  return null;
}
