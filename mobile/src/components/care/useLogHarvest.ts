import { getLogInstant } from '@plotling/core/care/logInstant';
import { getInstantDate } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import { useTranslation } from 'react-i18next';
import { createId } from '../../device/createId';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { HarvestFormOutput } from './harvestFormSchema';

/** Returns a function that queues a harvest, and ends the plant after a final one. It resolves to whether the harvest was stored. */
export function useLogHarvest(plantId: string): (output: HarvestFormOutput) => Promise<boolean> {
  const { t } = useTranslation('care');
  const { clock, playHaptic } = useServices();
  const queueWrite = useQueueWrite();
  const showToast = useToast();

  return async ({ date, isFinal, ...fields }) => {
    const harvest = {
      ...fields,
      id: createId(),
      plantId,
      at: getLogInstant(clock.getNow(), date ?? undefined),
    };
    if (!(await queueWrite({ type: 'createHarvest', harvest }))) return false;
    playHaptic('success');

    if (!isFinal) {
      showToast({
        message: t('harvest.loggedToast', { xp: XP_AWARDS.harvest }),
        onUndo: () => void queueWrite({ type: 'deleteHarvest', harvestId: harvest.id }),
      });
      return true;
    }

    const changes = { status: 'harvested', endedOn: getInstantDate(harvest.at) } as const;
    if (await queueWrite({ type: 'updatePlant', plantId, changes })) {
      showToast({ message: t('harvest.finalToast', { xp: XP_AWARDS.harvest }) });
    }
    return true;
  };
}
