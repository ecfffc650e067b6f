import type { SunClass } from '@plotling/core/contracts/beds';
import {
  filterCropOptions,
  listCropOptions,
  type CropFilter,
  type CropOption,
} from '@plotling/core/planner/cropOptions';
import { useMemo, useState } from 'react';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';

export interface CropChoices {
  allOptions: CropOption[];
  filteredOptions: CropOption[];
  /** The crops found by search, latest first, then `filteredOptions`. */
  trayCropIds: string[];
  filters: CropFilter[];
  setFilters: (filters: CropFilter[]) => void;
  pinCrop: (cropId: string) => void;
}

export function useCropChoices(sunClass: SunClass): CropChoices {
  const climate = useClimate();
  const today = useToday();
  const [{ filters, pinnedCropIds }, setState] = useState<{ filters: CropFilter[]; pinnedCropIds: string[] }>(
    {
      filters: [],
      pinnedCropIds: [],
    },
  );
  const allOptions = useMemo(() => listCropOptions(climate, today, sunClass), [climate, today, sunClass]);
  const filteredOptions = filterCropOptions(allOptions, filters);

  return {
    allOptions,
    filteredOptions,
    trayCropIds: [...new Set([...pinnedCropIds, ...filteredOptions.map(({ crop }) => crop.id)])],
    filters,
    setFilters: (nextFilters) => setState({ filters: nextFilters, pinnedCropIds: [] }),
    pinCrop: (cropId) => setState({ filters, pinnedCropIds: [cropId, ...pinnedCropIds] }),
  };
}
