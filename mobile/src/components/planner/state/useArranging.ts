import { arrangeBed } from '@plotling/core/planner/arrangeBed';
import { fixConflict } from '@plotling/core/planner/fixConflict';
import { isSameBedInput } from '@plotling/core/planner/isSameBedInput';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { findConflicts, type NeighbourPair } from '@plotling/core/planner/neighbourPairs';
import { useState } from 'react';
import { useServices } from '../../../hooks/useRuntime';
import type { PlanEditor } from './usePlanEditor';

type ArrangeOutcome = 'arranged' | 'unchanged' | 'unfixable';

export interface Arranging {
  /** The outcome of the last command, until the plan changes again. */
  outcome: ArrangeOutcome | null;
  arrangePlants: () => void;
  /** Resolves the first of `conflicts` that can be resolved. */
  fixOneConflict: (conflicts: NeighbourPair[]) => void;
}

/** The commands Arrange and Fix it. */
export function useArranging({ plan, hemisphere, growingPlantIds, changePlan }: PlanEditor): Arranging {
  const { playHaptic } = useServices();
  const [result, setResult] = useState<{ outcome: ArrangeOutcome; plan: BedPlan } | null>(null);
  const options = { hemisphere, fixedPlantIds: growingPlantIds };

  function applyPlan(nextPlan: BedPlan): void {
    playHaptic('success');
    changePlan(nextPlan);
  }

  function arrangePlants(): void {
    const nextPlan = arrangeBed(plan, options);
    if (isSameBedInput(plan, nextPlan)) return setResult({ outcome: 'unchanged', plan });
    applyPlan(nextPlan);
    if (findConflicts(nextPlan).length === 0) setResult({ outcome: 'arranged', plan: nextPlan });
  }

  function fixOneConflict(conflicts: NeighbourPair[]): void {
    for (const conflict of conflicts) {
      const nextPlan = fixConflict(plan, conflict, options);
      if (nextPlan) return applyPlan(nextPlan);
    }
    setResult({ outcome: 'unfixable', plan });
  }

  return { outcome: result?.plan === plan ? result.outcome : null, arrangePlants, fixOneConflict };
}
