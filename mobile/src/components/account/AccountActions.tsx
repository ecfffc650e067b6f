import type { ReactElement } from 'react';

// SCAFFOLD: Settings' last cards: sign out, then delete account.
export function AccountActions(): ReactElement | null {
  return null;
}
