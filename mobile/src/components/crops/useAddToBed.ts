import type { BedFit } from '@plotling/core/calendar/bedFit';
import type { Bed } from '@plotling/core/contracts/beds';
import { addPlant, removePlant } from '@plotling/core/planner/editLayout';
import { toBedPlan } from '@plotling/core/planner/mergeBedPlans';
import { checkTierLimit } from '@plotling/core/tiers/tiers';
import { countTierUsage } from '@plotling/core/tiers/upgradeOptions';
import { useTranslation } from 'react-i18next';
import { useSaveBedMutation } from '../../api/beds';
import { getErrorMessage } from '../../api/errorMessages';
import { useSnapshot, useSnapshotQuery } from '../../api/snapshot';
import { createId } from '../../device/createId';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';

interface AddToBedCallbacks {
  onAdded?: () => void;
  onError: (error: Error) => void;
}

interface AddToBedAction {
  /** Saves the crop as a planned plant and offers Undo. At the tier's plant limit, it opens the upgrade sheet. */
  addToBed: (fit: BedFit) => void;
  isSaving: boolean;
}

export function useAddToBed({ onAdded, onError }: AddToBedCallbacks): AddToBedAction {
  const { t } = useTranslation('crops');
  const { playHaptic } = useServices();
  const showToast = useToast();
  const showUpgradeSheet = useUpgradeSheet();
  const { mutate: saveBed, isPending } = useSaveBedMutation();
  const { refetch: refetchSnapshot } = useSnapshotQuery();
  const isWithinTierLimit = useSnapshot(({ user, beds }) => {
    const currentCount = countTierUsage(beds).plants;
    return checkTierLimit(user.tier, 'plants', { currentCount, nextCount: currentCount + 1 });
  });

  function undoAddition(bed: Bed, plantId: string): void {
    const input = { ...removePlant(toBedPlan(bed), plantId), version: bed.version };
    saveBed({ bedId: bed.id, input }, { onError: (error) => showToast({ message: getErrorMessage(error) }) });
  }

  function saveAddition({ bed, crop, cell }: BedFit): void {
    const placement = { id: createId(), cropId: crop.id, ...cell };
    const input = { ...addPlant(toBedPlan(bed), placement), version: bed.version };
    saveBed(
      { bedId: bed.id, input },
      {
        onSuccess(savedBed) {
          playHaptic('success');
          showToast({
            message: t('add.added', { crop: crop.name, bed: bed.name }),
            onUndo: () => undoAddition(savedBed, placement.id),
          });
          onAdded?.();
        },
        onError(error) {
          // After a stale version, a retry needs the current layout.
          void refetchSnapshot();
          onError(error);
        },
      },
    );
  }

  function addToBed(fit: BedFit): void {
    if (isWithinTierLimit) saveAddition(fit);
    else showUpgradeSheet({ gate: 'plants', onUpgraded: () => saveAddition(fit) });
  }

  return { addToBed, isSaving: isPending };
}
