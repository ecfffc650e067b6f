import type { ReactElement } from 'react';

// SCAFFOLD
export function PushBanner(): ReactElement | null {
  return null;
}
