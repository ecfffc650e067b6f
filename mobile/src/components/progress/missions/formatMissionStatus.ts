import type { MissionProgress } from '@plotling/core/contracts/missions';
import { t } from 'i18next';

/** Returns "3 of 4 · +40 XP". */
export function formatMissionStatus({ done, count, target, xp }: MissionProgress): string {
  return t(done ? 'missions.doneStatus' : 'missions.status', {
    ns: 'progress',
    value: count,
    total: target,
    xp,
  });
}
