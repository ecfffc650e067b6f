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
  return RANKS.filter((rank) => xp >= rank.minimumXp).length;
}
