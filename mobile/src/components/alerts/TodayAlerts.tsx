import type { ReactElement } from 'react';

// SCAFFOLD: Today's alert cards.
export function TodayAlerts(): ReactElement | null {
  return null;
}
