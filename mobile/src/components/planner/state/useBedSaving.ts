import type { Bed } from '@plotling/core/contracts/beds';
import { isSameBedInput } from '@plotling/core/planner/isSameBedInput';
import { checkTierLimit, type TierGate } from '@plotling/core/tiers/tiers';
import { getErrorBody } from '../../../api/apiErrors';
import { useSaveBedMutation } from '../../../api/beds';
import { useSnapshot } from '../../../api/snapshot';
import { useServices } from '../../../hooks/useRuntime';
import { useUpgradeSheet } from '../../../hooks/useUpgradeSheet';
import type { PlanEditor } from './usePlanEditor';

export interface BedSaving {
  isSaving: boolean;
  /** Why the current plan was not saved. Null again once the plan changes. */
  error: Error | null;
  saveBed: () => void;
}

export function useBedSaving(editor: PlanEditor, onSaved: (bed: Bed) => void): BedSaving {
  const { bedId, bedName, plan, storedBed, quota, clearDraft } = editor;
  const { playHaptic } = useServices();
  const openUpgradeSheet = useUpgradeSheet();
  const mutation = useSaveBedMutation({ onStored: clearDraft });
  const canAddBed = useSnapshot(({ user, beds }) =>
    checkTierLimit(user.tier, 'beds', { currentCount: beds.length, nextCount: beds.length + 1 }),
  );
  const input = { ...plan, name: bedName, version: storedBed?.version };

  function offerUpgrade(gate: TierGate): void {
    openUpgradeSheet({ gate, onUpgraded: sendBed });
  }

  function sendBed(): void {
    mutation.mutate(
      { bedId, input },
      {
        onSuccess(bed) {
          playHaptic('success');
          onSaved(bed);
        },
        onError(error) {
          const gate = getErrorBody(error)?.gate;
          if (gate) offerUpgrade(gate);
        },
      },
    );
  }

  function saveBed(): void {
    if (!storedBed && !canAddBed) offerUpgrade('beds');
    else if (!quota.isPlanAllowed(plan)) offerUpgrade('plants');
    else sendBed();
  }

  const hasPlanFailed = mutation.isError && isSameBedInput(mutation.variables.input, input);
  return { isSaving: mutation.isPending, error: hasPlanFailed ? mutation.error : null, saveBed };
}
