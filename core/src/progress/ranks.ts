export const RANKS = [
  { id: 'seedling', name: 'Seedling', minimumXp: 0 },
  { id: 'sprout', name: 'Sprout', minimumXp: 100 },
  { id: 'sower', name: 'Sower', minimumXp: 300 },
  { id: 'planter', name: 'Planter', minimumXp: 600 },
  { id: 'gardener', name: 'Gardener', minimumXp: 1000 },
  { id: 'harvester', name: 'Harvester', minimumXp: 1500 },
  { id: 'green-thumb', name: 'Green Thumb', minimumXp: 2200 },
  { id: 'plot-keeper', name: 'Plot Keeper', minimumXp: 3000 },
  { id: 'master-grower', name: 'Master Grower', minimumXp: 4000 },
  { id: 'garden-sage', name: 'Garden Sage', minimumXp: 5500 },
] as const;

/** Returns the rank from 1 to 10. */
export function getRankNumber(xp: number): number {
  return Math.max(RANKS.filter((rank) => xp >= rank.minimumXp).length, 1);
}

type Rank = (typeof RANKS)[number];

export function getRank(rankNumber: number): Rank {
  const rank = RANKS[rankNumber - 1];
  if (!rank) throw new RangeError(`rankNumber must be from 1 to ${RANKS.length}; received ${rankNumber}`);
  return rank;
}

interface RankProgress {
  rankNumber: number;
  rank: Rank;
  /** Undefined at the highest rank. */
  nextRank: Rank | undefined;
  /** The share of the XP between `rank` and `nextRank` that is earned, from 0 to 1. */
  progress: number;
}

export function getRankProgress(xp: number): RankProgress {
  const rankNumber = getRankNumber(xp);
  const rank = getRank(rankNumber);
  const nextRank = RANKS[rankNumber];
  const progress = nextRank ? (xp - rank.minimumXp) / (nextRank.minimumXp - rank.minimumXp) : 1;
  return { rankNumber, rank, nextRank, progress };
}
