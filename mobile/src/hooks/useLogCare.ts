import { getLogInstant } from '@plotling/core/care/logInstant';
import type { CareLogInput } from '@plotling/core/contracts/care';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../device/createId';
import { useQueueWrite } from './useQueueWrite';
import { useServices } from './useRuntime';
import { useToast } from './useToast';

interface CareRequest extends Pick<CareLogInput, 'bedId' | 'type' | 'choreId'> {
  /** Omit it for care of the whole bed. */
  plantId?: string | null;
  note?: string;
  /** Defaults to today. */
  date?: LocalDate;
}

/**
 * Returns a function that queues one care log per request, then confirms them with a haptic and one
 * toast with their XP and Undo. It resolves to false when a log could not be stored.
 */
export function useLogCare(): (...requests: CareRequest[]) => Promise<boolean> {
  const { t } = useTranslation('care');
  const { clock, playHaptic } = useServices();
  const queueWrite = useQueueWrite();
  const showToast = useToast();

  return useCallback(
    async (...requests) => {
      const careLogs = requests.map(({ date, plantId = null, note = '', ...fields }) => ({
        ...fields,
        id: createId(),
        plantId,
        note,
        at: getLogInstant(clock.getNow(), date),
      }));
      const results = await Promise.all(
        careLogs.map((careLog) => queueWrite({ type: 'createCareLog', careLog })),
      );
      const [firstLog] = careLogs;
      if (!firstLog || results.includes(false)) return false;

      playHaptic('success');
      showToast({
        message: t('loggedToast', {
          action: t(`loggedTypes.${firstLog.type}`),
          xp: XP_AWARDS.careLog * careLogs.length,
        }),
        onUndo: () => careLogs.forEach(({ id }) => void queueWrite({ type: 'deleteCareLog', careLogId: id })),
      });
      return true;
    },
    [clock, playHaptic, queueWrite, showToast, t],
  );
}
