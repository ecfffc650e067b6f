import type { ReactElement } from 'react';

interface BadgeEmblemProps {
  badgeId: string;
  size: number;
}

// SCAFFOLD: a badge's drawing. The journey's badge id is 'journey-complete'.
export function BadgeEmblem(_props: BadgeEmblemProps): ReactElement | null {
  return null;
}
