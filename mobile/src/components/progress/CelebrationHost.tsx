import type { ReactElement } from 'react';

// SCAFFOLD: shows each new badge, rank and used Freeze once.
export function CelebrationHost(): ReactElement | null {
  return null;
}
