import { DAY_MS } from '@plotling/core/dates/durations';
import type { Database } from '../../database/connection';
import { insertPushMessage } from '../../modules/pushes/pushRepository';
import { getOffsetInstant, type Clock } from '../../time/clock';

const DEFAULT_LIFETIME_MS = 7 * DAY_MS;

export interface PushOptions {
  /** A UUID that makes the call idempotent: a repeat with the same value stores nothing. */
  messageId?: string;
  /** The alert that a tap on the notification opens. */
  alertId?: string;
  /** The support ticket that a tap on the notification opens. */
  ticketId?: string;
  deliverAt?: string;
  expiresAt?: string;
}

export interface PushSender {
  send: (userId: string, title: string, body: string, options?: PushOptions) => Promise<void>;
}

/** Stores each message until it expires. The user's phones collect it with `GET /pushes`. */
export function createPushSender(database: Database, clock: Clock): PushSender {
  return {
    send(userId, title, body, { messageId, expiresAt, ...options } = {}) {
      const now = clock.getNow();
      return insertPushMessage(database, {
        ...options,
        id: messageId,
        userId,
        title,
        body,
        createdAt: now.toISOString(),
        expiresAt: expiresAt ?? getOffsetInstant(now, DEFAULT_LIFETIME_MS),
      });
    },
  };
}
