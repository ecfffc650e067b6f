import type { ReactElement } from 'react';

// SCAFFOLD: the streak and Freeze pills in Today's header; opens the streak sheet.
export function StreakButton(): ReactElement | null {
  return null;
}
