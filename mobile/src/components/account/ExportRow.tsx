import type { ReactElement } from 'react';

// SCAFFOLD: a ListRow that exports the data, or opens the upgrade sheet.
export function ExportRow(): ReactElement | null {
  return null;
}
