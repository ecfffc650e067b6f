import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { getRuntime, restoreSession } from '../../store/runtime';
import { collectPushes } from '../collectPushes';
import type { DeviceServices } from '../deviceServices';

const TASK_NAME = 'collect-pushes';

/** The shortest that the library accepts. Its default is 12 hours, and the system may wait longer than either. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function runTask(services: DeviceServices): Promise<BackgroundTaskResult> {
  const runtime = getRuntime(services);
  await restoreSession(runtime);
  try {
    await collectPushes(runtime);
    return BackgroundTaskResult.Success;
  } catch {
    const hasSessionEnded = runtime.session.getTokens() === null;
    if (hasSessionEnded) await services.notifications.clearNotifications();
    return BackgroundTaskResult.Failed;
  }
}

export function definePushCollectionTask(services: DeviceServices): void {
  defineTask(TASK_NAME, () => runTask(services));
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
