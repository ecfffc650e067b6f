import type { ReactElement } from 'react';

// SCAFFOLD: Today's one compact row for locked alert types, or the link to the alert history.
export function AlertTeaserRow(): ReactElement | null {
  return null;
}
