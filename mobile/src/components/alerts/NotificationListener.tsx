import { useEffect } from 'react';
import { usePushCollection } from '../../api/pushes';
import { shareRuntimeWithBackgroundTask } from '../../device/backgroundRuntime';
import { useRuntime } from '../../hooks/useRuntime';
import { useNotificationCancellation } from './useNotificationCancellation';
import { useNotificationTaps } from './useNotificationTaps';

/** Connects the signed-in account to the phone's notifications. Mount it after the navigator. */
export function NotificationListener(): null {
  const runtime = useRuntime();
  useEffect(() => shareRuntimeWithBackgroundTask(runtime), [runtime]);
  usePushCollection();
  useNotificationTaps();
  useNotificationCancellation();
  return null;
}
