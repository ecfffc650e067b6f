import type { ReactElement } from 'react';

// SCAFFOLD: Today's card for plants without a photo this week.
export function WeeklyPhotoTasks(): ReactElement | null {
  return null;
}
