import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useLatestValue } from '../../hooks/useLatestValue';
import { HarvestFormSheet } from './HarvestFormSheet';

interface HarvestSheetProps {
  /** Null closes the sheet. */
  plant: Plant | null;
  onClose: () => void;
  /** Called once the harvest is queued. */
  onLogged?: () => void;
}

/** Harvest Log. Each plant has its own form and draft. */
export function HarvestSheet({ plant, ...callbacks }: HarvestSheetProps): ReactElement | null {
  const latestPlant = useLatestValue(plant);
  return (
    latestPlant && (
      <HarvestFormSheet key={latestPlant.id} plant={latestPlant} isOpen={plant !== null} {...callbacks} />
    )
  );
}
