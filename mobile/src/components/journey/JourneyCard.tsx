import type { ReactElement } from 'react';

// SCAFFOLD: Today's journey card; a tap resumes the saved step.
export function JourneyCard(): ReactElement | null {
  return null;
}
