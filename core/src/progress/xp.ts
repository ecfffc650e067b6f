export const XP_AWARDS = { careLog: 10, weeklyPhoto: 20, harvest: 50, checkIn: 5 } as const;
export type XpSourceType = keyof typeof XP_AWARDS | 'mission';

/** Returns the key of the one XP ledger row of a source record. */
export function getXpSourceKey(sourceType: XpSourceType, sourceId: string): string {
  return `${sourceType}:${sourceId}`;
}
