import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';

interface HarvestSheetProps {
  /** Null closes the sheet. */
  plant: Plant | null;
  onClose: () => void;
  /** Called once the harvest is queued. */
  onLogged?: () => void;
}

// SCAFFOLD: Harvest Log.
export function HarvestSheet(_props: HarvestSheetProps): ReactElement | null {
  return null;
}
