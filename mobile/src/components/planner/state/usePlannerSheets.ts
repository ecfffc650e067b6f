import type { Cell, Placement } from '@plotling/core/contracts/beds';
import { useState } from 'react';

type SheetName = 'menu' | 'details' | 'picker' | 'plant' | 'issues' | 'starterPlans' | 'shopping' | 'advice';

/** It outlives the sheet's closing, so that the content does not change during the animation. */
interface SheetSubject {
  cell?: Cell;
  plant?: Placement;
}

export interface PlannerSheetState {
  sheetName: SheetName | null;
  subject: SheetSubject;
  /** The crop sheet opens on top of any other sheet. */
  inspectedCropId: string | null;
  openSheet: (sheetName: SheetName, subject?: SheetSubject) => void;
  closeSheet: () => void;
  inspectCrop: (cropId: string | null) => void;
}

export function usePlannerSheets(): PlannerSheetState {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [subject, setSubject] = useState<SheetSubject>({});
  const [inspectedCropId, inspectCrop] = useState<string | null>(null);

  function openSheet(nextSheetName: SheetName, nextSubject: SheetSubject = {}): void {
    setSheetName(nextSheetName);
    setSubject(nextSubject);
  }

  return {
    sheetName,
    subject,
    inspectedCropId,
    openSheet,
    closeSheet: () => setSheetName(null),
    inspectCrop,
  };
}
