import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';

interface PlantingSheetProps {
  /** An empty list closes the sheet. */
  plants: Plant[];
  onClose: () => void;
}

// SCAFFOLD: "I planted it", with a date that can be in the past.
export function PlantingSheet(_props: PlantingSheetProps): ReactElement | null {
  return null;
}
