import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { PlanIssue } from '../status/describeIssues';
import type { Arranging } from './useArranging';
import type { BedSaving } from './useBedSaving';
import type { CropChoices } from './useCropChoices';
import type { PlacementState } from './usePlacement';
import type { PlanEditor } from './usePlanEditor';
import type { PlannerSheetState } from './usePlannerSheets';

interface Planner {
  editor: PlanEditor;
  placement: PlacementState;
  arranging: Arranging;
  crops: CropChoices;
  issues: PlanIssue[];
  saving: BedSaving;
  sheets: PlannerSheetState;
}

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  return useRequiredContext(PlannerContext, 'BedPlanner');
}
