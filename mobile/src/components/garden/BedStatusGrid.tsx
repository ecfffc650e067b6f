import type { Bed } from '@plotling/core/contracts/beds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { BedGrid } from '../beds/BedGrid';
import type { BedStatus } from './useBedStatus';

interface BedStatusGridProps {
  bed: Bed;
  status: BedStatus;
  maximumHeight: number;
  /** With it, each cell is a button and marks its plant's need. */
  onPlantPress?: (plantId: string) => void;
}

/** A bed with the growth stage of each cell. */
export function BedStatusGrid({ status, ...gridProps }: BedStatusGridProps): ReactElement {
  const { t } = useTranslation('garden');
  const statusByPlantId = new Map(
    status.plantStatuses.map((plantStatus) => [plantStatus.plant.id, plantStatus]),
  );

  return (
    <BedGrid
      {...gridProps}
      getPlantStatus={(plantId) => {
        const { condition = 'planned', need, growthFraction } = statusByPlantId.get(plantId) ?? {};
        const conditionText = t(`conditions.${condition}`);
        const isPlanned = condition === 'planned';
        if (!gridProps.onPlantPress || isPlanned) return { label: conditionText, isPlanned };
        return {
          ...(need && EVENT_STYLES[need]),
          label: need && need !== 'harvest' ? `${conditionText}, ${t(`needs.${need}`)}` : conditionText,
          growthProgress: growthFraction,
        };
      }}
    />
  );
}
