import type { ReactElement, ReactNode } from 'react';

interface CropSheetProps {
  /** Null closes the sheet. */
  cropId: string | null;
  onClose: () => void;
  /** Actions for the crop given by `cropId`. */
  footer?: ReactNode;
}

// SCAFFOLD: fact tiles, year bar, guidance and neighbours.
export function CropSheet(_props: CropSheetProps): ReactElement | null {
  return null;
}
