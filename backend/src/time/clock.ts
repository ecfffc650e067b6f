export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the UTC instant `offsetMs` after `date`. */
export function getOffsetInstant(date: Date, offsetMs: number): string {
  return new Date(date.getTime() + offsetMs).toISOString();
}
