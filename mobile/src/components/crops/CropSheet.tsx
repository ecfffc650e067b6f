import { getCrop } from '@plotling/core/catalogue/crops';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLatestValue } from '../../hooks/useLatestValue';
import { Column } from '../ui/Column';
import { Sheet } from '../ui/Sheet';
import { CropFacts } from './sheet/CropFacts';
import { CropGuidance } from './sheet/CropGuidance';
import { CropNeighbours } from './sheet/CropNeighbours';
import { CropPests } from './sheet/CropPests';
import { CropSchedule } from './sheet/CropSchedule';
import { CropSummary } from './sheet/CropSummary';
import { CropVarieties } from './sheet/CropVarieties';

interface CropSheetProps {
  /** Null closes the sheet. */
  cropId: string | null;
  onClose: () => void;
  /** Actions for the crop given by `cropId`. */
  footer?: ReactNode;
}

/** Everything about one crop. A neighbour opens in a further sheet, and closing that returns to this one. */
export function CropSheet({ cropId, onClose, footer }: CropSheetProps): ReactElement | null {
  const [neighbourId, setNeighbourId] = useState<string | null>(null);
  const visibleCropId = useLatestValue(cropId);

  if (visibleCropId === null) return null;
  const crop = getCrop(visibleCropId);
  return (
    <>
      <Sheet isOpen={cropId !== null} onClose={onClose} title={crop.name} footer={footer}>
        <CropSummary crop={crop} />
        <CropSchedule crop={crop} />
        <Column gap="xl">
          <CropFacts crop={crop} />
          <CropGuidance crop={crop} />
          <CropNeighbours cropId={crop.id} relation="companion" onCropPress={setNeighbourId} />
          <CropNeighbours cropId={crop.id} relation="antagonist" onCropPress={setNeighbourId} />
          <CropVarieties crop={crop} />
          <CropPests crop={crop} />
        </Column>
      </Sheet>
      <CropSheet cropId={cropId && neighbourId} onClose={() => setNeighbourId(null)} />
    </>
  );
}
