import type { Clock } from '@plotling/backend/time/clock';

export interface DevClock extends Clock {
  /** The clock keeps running from `now`. Null restores the system clock. */
  setNow: (now: string | null) => void;
}

export function createDevClock(): DevClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now === null ? 0 : Date.parse(now) - Date.now();
    },
  };
}
