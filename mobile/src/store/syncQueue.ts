import type { Instant } from '@plotling/core/dates/localDate';
import { getErrorBody, getFailureCode, isTransientError, type FailureCode } from '../api/apiErrors';
import { readQueueState, writeQueueState } from './queueStorage';
import type { KeyValueStorage } from './storage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;

export interface QueueEntry<Payload> {
  id: string;
  queuedAt: Instant;
  payload: Payload;
}

export interface RejectedEntry<Payload> extends QueueEntry<Payload> {
  failureCode: FailureCode;
  failureReason?: string;
}

export interface QueueState<Payload> {
  pending: QueueEntry<Payload>[];
  rejected: RejectedEntry<Payload>[];
}

export interface SyncQueue<Payload> {
  /** Resolves once the entry is on disk, and starts sending it. */
  addEntry: (entry: QueueEntry<Payload>) => Promise<void>;
  /** Sends pending entries in order. Resolves when none remains, or when one must be retried later. */
  flushEntries: () => Promise<void>;
  /** Moves a rejected entry to the end of the queue. */
  retryRejectedEntry: (entryId: string) => Promise<void>;
  discardRejectedEntry: (entryId: string) => Promise<void>;
  stopSending: () => void;
}

interface SyncQueueOptions<Payload> {
  storage: KeyValueStorage;
  storageKey: string;
  /** Must be idempotent, because an entry is sent again when its response is lost. */
  sendEntry: (entry: QueueEntry<Payload>) => Promise<void>;
  onStateChange: (state: QueueState<Payload>) => void;
  /** Called after a flush that removed at least one pending entry. */
  onFlushed: () => void;
}

function requeueEntry<Payload>(
  { pending, rejected }: QueueState<Payload>,
  entryId: string,
): QueueState<Payload> {
  const entries = rejected
    .filter(({ id }) => id === entryId)
    .map(({ id, queuedAt, payload }) => ({ id, queuedAt, payload }));
  return { pending: [...pending, ...entries], rejected: rejected.filter(({ id }) => id !== entryId) };
}

/** Opens a persisted first-in, first-out queue of requests. */
export async function openSyncQueue<Payload>({
  storage,
  storageKey,
  sendEntry,
  onStateChange,
  onFlushed,
}: SyncQueueOptions<Payload>): Promise<SyncQueue<Payload>> {
  let state = await readQueueState<Payload>(storage, storageKey);
  let lastUpdate: Promise<unknown> = Promise.resolve();
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;
  onStateChange(state);

  /** Updates run one at a time, and each becomes visible only after it is on disk. */
  function updateState(getNextState: () => QueueState<Payload>): Promise<void> {
    const update = lastUpdate.then(async () => {
      const nextState = getNextState();
      await writeQueueState(storage, storageKey, nextState);
      state = nextState;
      if (!isStopped) onStateChange(state);
    });
    lastUpdate = Promise.allSettled([update]);
    return update;
  }

  /** Returns the rejection of a permanently refused entry. Throws after a transient failure. */
  async function attemptEntry(entry: QueueEntry<Payload>): Promise<RejectedEntry<Payload> | null> {
    try {
      await sendEntry(entry);
      return null;
    } catch (error) {
      if (isTransientError(error)) throw error;
      return { ...entry, failureCode: getFailureCode(error), failureReason: getErrorBody(error)?.reason };
    }
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => void flushEntries(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAXIMUM_RETRY_DELAY_MS);
  }

  async function sendPendingEntries(): Promise<void> {
    const firstEntry = state.pending[0];
    try {
      for (let entry = firstEntry; entry && !isStopped; entry = state.pending[0]) {
        const rejection = await attemptEntry(entry);
        // After a stop, a newer instance may own the storage key.
        if (isStopped) return;
        await updateState(() => ({
          pending: state.pending.slice(1),
          rejected: rejection ? [...state.rejected, rejection] : state.rejected,
        }));
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      if (!isStopped) scheduleRetry();
    } finally {
      activeFlush = null;
      if (state.pending[0] !== firstEntry) onFlushed();
    }
  }

  function flushEntries(): Promise<void> {
    if (isStopped || state.pending.length === 0) return Promise.resolve();
    clearTimeout(retryTimer);
    activeFlush ??= sendPendingEntries();
    return activeFlush;
  }

  return {
    flushEntries,
    async addEntry(entry) {
      await updateState(() => ({ ...state, pending: [...state.pending, entry] }));
      void flushEntries();
    },
    async retryRejectedEntry(entryId) {
      await updateState(() => requeueEntry(state, entryId));
      void flushEntries();
    },
    discardRejectedEntry: (entryId) =>
      updateState(() => ({ ...state, rejected: state.rejected.filter(({ id }) => id !== entryId) })),
    stopSending() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
