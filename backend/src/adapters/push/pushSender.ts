import type { Database } from '../../database/connection';
import type { Clock } from '../../time/clock';

export interface PushOptions {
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

// SCAFFOLD
export function createPushSender(_database: Database, _clock: Clock): PushSender {
  return { send: async () => {} };
}
