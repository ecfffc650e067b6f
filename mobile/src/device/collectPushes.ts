import type { PushMessage } from '@plotling/core/contracts/pushes';
import { createAccountStorage } from '../store/accountStorage';
import type { Runtime } from '../store/runtime';
import { readJson, type KeyValueStorage } from '../store/storage';
import type { DeviceServices } from './deviceServices';

const STORAGE_KEY = 'handledPushes';
const MAXIMUM_HANDLED_COUNT = 300;

/** iOS refuses a trigger date that has passed by the time it is read. */
const MINIMUM_LEAD_TIME_MS = 5000;

/** A message that this phone has shown or scheduled. */
type HandledPush = Pick<PushMessage, 'id' | 'deliverAt'>;

async function syncNotifications(
  messages: PushMessage[],
  storage: KeyValueStorage,
  { notifications, clock }: DeviceServices,
): Promise<void> {
  const storedPushes = (await readJson<HandledPush[]>(storage, STORAGE_KEY)) ?? [];
  const handledById = new Map(storedPushes.map((push) => [push.id, push]));
  const saveHandled = (): Promise<void> =>
    storage.setItem(STORAGE_KEY, JSON.stringify([...handledById.values()].slice(-MAXIMUM_HANDLED_COUNT)));
  const isUpcoming = ({ deliverAt }: HandledPush): boolean =>
    deliverAt !== null && Date.parse(deliverAt) > clock.getNow().getTime() + MINIMUM_LEAD_TIME_MS;

  for (const { id } of storedPushes.filter(isUpcoming)) {
    if (messages.some((message) => message.id === id)) continue;
    await notifications.cancelNotification(id);
    handledById.delete(id);
    await saveHandled();
  }

  for (const message of messages) {
    // An upcoming message is scheduled again, which updates its text.
    if (handledById.has(message.id) && !isUpcoming(message)) continue;
    const deliverAt = isUpcoming(message) ? message.deliverAt : null;
    await notifications.scheduleNotification({ ...message, deliverAt });
    handledById.set(message.id, { id: message.id, deliverAt });
    await saveHandled();
  }
}

async function runCollection({ apiClient, services, store }: Runtime): Promise<PushMessage[]> {
  const { userId } = store.getState().session;
  if (userId === null) return [];

  const { data: messages } = await apiClient.get<PushMessage[]>('/pushes');
  const isPermitted = (await services.notifications.getPermission()) === 'granted';
  const isStillSignedIn = store.getState().session.userId === userId;
  if (isPermitted && isStillSignedIn)
    await syncNotifications(messages, createAccountStorage(userId), services);
  return messages;
}

const runningCollections = new WeakMap<Runtime, Promise<PushMessage[]>>();

/**
 * Fetches the signed-in user's messages, raises each once as a system notification, and cancels scheduled
 * ones that the backend has withdrawn. Concurrent calls from the app and the background task share one run.
 */
export function collectPushes(runtime: Runtime): Promise<PushMessage[]> {
  const collection =
    runningCollections.get(runtime) ??
    runCollection(runtime).finally(() => runningCollections.delete(runtime));
  runningCollections.set(runtime, collection);
  return collection;
}
