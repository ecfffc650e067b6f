import { readJson, type KeyValueStorage } from './storage';
import type { QueueState } from './syncQueue';

/** Increment it when an entry changes shape, and convert the older version in `readQueueState`. */
const QUEUE_FORMAT_VERSION = 1;

/** Throws on an unknown version, which leaves the entries on disk for the app version that wrote them. */
export async function readQueueState<Payload>(
  storage: KeyValueStorage,
  storageKey: string,
): Promise<QueueState<Payload>> {
  const storedQueue = await readJson<QueueState<Payload> & { formatVersion: number }>(storage, storageKey);
  if (!storedQueue) return { pending: [], rejected: [] };
  const { formatVersion, ...state } = storedQueue;
  if (formatVersion !== QUEUE_FORMAT_VERSION) {
    throw new Error(`${storageKey} has formatVersion ${formatVersion}; expected ${QUEUE_FORMAT_VERSION}`);
  }
  return state;
}

export function writeQueueState<Payload>(
  storage: KeyValueStorage,
  storageKey: string,
  state: QueueState<Payload>,
): Promise<void> {
  return storage.setItem(storageKey, JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, ...state }));
}
