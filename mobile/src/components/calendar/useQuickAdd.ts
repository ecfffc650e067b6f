import { findBedFit, needsConfirmation } from '@plotling/core/calendar/bedFit';
import { getAnnualWindows } from '@plotling/core/calendar/annualWindows';
import { getCrop } from '@plotling/core/catalogue/crops';
import { getHemisphere } from '@plotling/core/climate/climate';
import { useState } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useAddToBed } from '../crops/useAddToBed';

interface QuickAdd {
  /** Adds the crop at once when there is nothing to choose or warn about. Otherwise it sets `sheetCropId`. */
  addCrop: (cropId: string) => void;
  savingCropId: string | null;
  /** The `cropId` of an `AddToBedSheet`. */
  sheetCropId: string | null;
  closeSheet: () => void;
}

export function useQuickAdd(): QuickAdd {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const climate = useClimate();
  const onlyBed = useSnapshot(({ beds }) => (beds.length === 1 ? beds[0] : undefined));
  const [sheetCropId, setSheetCropId] = useState<string | null>(null);
  const [requestedCropId, setRequestedCropId] = useState<string | null>(null);
  const { addToBed, isSaving } = useAddToBed({
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  function addCrop(cropId: string): void {
    const crop = getCrop(cropId);
    const fit = onlyBed && findBedFit(onlyBed, crop, getHemisphere(climate.lat));
    const suitsClimate = getAnnualWindows(crop, climate).length > 0;
    if (!fit || needsConfirmation(fit) || !suitsClimate || !isOnline || isSaving)
      return setSheetCropId(cropId);
    setRequestedCropId(cropId);
    addToBed(fit);
  }

  return {
    addCrop,
    savingCropId: isSaving ? requestedCropId : null,
    sheetCropId,
    closeSheet: () => setSheetCropId(null),
  };
}
