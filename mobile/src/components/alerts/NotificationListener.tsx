import type { ReactElement } from 'react';

// SCAFFOLD: collects pushes on foreground, opens a tapped one, cancels scheduled ones at sign-out.
export function NotificationListener(): ReactElement | null {
  return null;
}
