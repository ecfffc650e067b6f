import type { Hemisphere } from '@plotling/core/climate/climate';
import type { Placement, SunClass } from '@plotling/core/contracts/beds';
import type { BedSize } from '@plotling/core/planner/cells';
import { listRemovedPlants, resizeBed } from '@plotling/core/planner/editLayout';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { useMemo, useState } from 'react';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { useUpgradeSheet } from '../../../hooks/useUpgradeSheet';
import { useBedDraft, type BedDraft } from './useBedDraft';
import { usePlantQuota, type PlantQuota } from './usePlantQuota';

interface RemovalRequest {
  cause: 'growingPlant' | 'shrinking';
  nextPlan: BedPlan;
  removedPlants: Placement[];
  /** The request outlives the answer, so that its sheet keeps its text while it closes. */
  isPending: boolean;
}

export interface PlanEditor extends BedDraft {
  hemisphere: Hemisphere;
  growingPlantIds: ReadonlySet<string>;
  quota: PlantQuota;
  removalRequest: RemovalRequest | null;
  /** Changes the plan, after an upgrade if it exceeds the tier, or a confirmation if it loses a growing plant. */
  requestChange: (nextPlan: BedPlan) => void;
  /** Resizes the bed, after a confirmation if that loses any plant. */
  requestResize: (size: BedSize) => void;
  answerRemovalRequest: (isConfirmed: boolean) => void;
}

/** A bed's draft, with the checks that precede a change to it. */
export function usePlanEditor(bedId: string | undefined, sunClass: SunClass): PlanEditor {
  const draft = useBedDraft(bedId, sunClass);
  const { plan, storedBed, changePlan } = draft;
  const quota = usePlantQuota(draft);
  const openUpgradeSheet = useUpgradeSheet();
  const hemisphere = useHemisphere();
  const [removalRequest, setRemovalRequest] = useState<RemovalRequest | null>(null);
  const growingPlantIds = useMemo(
    () => new Set(storedBed?.plants.filter(({ status }) => status === 'growing').map(({ id }) => id)),
    [storedBed],
  );

  function changeAfterConfirming(
    nextPlan: BedPlan,
    removedPlants: Placement[],
    cause: RemovalRequest['cause'],
  ): void {
    if (removedPlants.length === 0) changePlan(nextPlan);
    else setRemovalRequest({ cause, nextPlan, removedPlants, isPending: true });
  }

  function requestChange(nextPlan: BedPlan): void {
    if (nextPlan.plants.length > plan.plants.length && !quota.isPlanAllowed(nextPlan)) {
      openUpgradeSheet({ gate: 'plants', onUpgraded: () => changePlan(nextPlan) });
      return;
    }
    const growingPlants = listRemovedPlants(plan, nextPlan).filter(({ id }) => growingPlantIds.has(id));
    changeAfterConfirming(nextPlan, growingPlants, 'growingPlant');
  }

  function requestResize(size: BedSize): void {
    const nextPlan = resizeBed(plan, size, { hemisphere, fixedPlantIds: growingPlantIds });
    changeAfterConfirming(nextPlan, listRemovedPlants(plan, nextPlan), 'shrinking');
  }

  function answerRemovalRequest(isConfirmed: boolean): void {
    if (!removalRequest?.isPending) return;
    if (isConfirmed) changePlan(removalRequest.nextPlan);
    setRemovalRequest({ ...removalRequest, isPending: false });
  }

  return {
    ...draft,
    hemisphere,
    growingPlantIds,
    quota,
    removalRequest,
    requestChange,
    requestResize,
    answerRemovalRequest,
  };
}
