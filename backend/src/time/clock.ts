export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Returns the UTC instant `offsetMs` after `date`. */
export function getOffsetInstant(date: Date, offsetMs: number): string {
  return new Date(date.getTime() + offsetMs).toISOString();
}
