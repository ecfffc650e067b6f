import type { PushSender } from '@plotling/backend/adapters/push/pushSender';

interface RecordedPush {
  title: string;
  body: string;
}

export interface FakePushSender extends PushSender {
  getPushes: (userId: string) => RecordedPush[];
}

/** Records messages in memory. */
export function createFakePushSender(): FakePushSender {
  const pushesByUserId = new Map<string, RecordedPush[]>();
  const getPushes = (userId: string): RecordedPush[] => pushesByUserId.get(userId) ?? [];
  return {
    getPushes,
    async send(userId, title, body) {
      pushesByUserId.set(userId, [...getPushes(userId), { title, body }]);
    },
  };
}
