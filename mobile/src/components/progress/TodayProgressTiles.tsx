import type { ReactElement } from 'react';

// SCAFFOLD: Today's rank tile with XP bar and weekly mission tile.
export function TodayProgressTiles(): ReactElement | null {
  return null;
}
