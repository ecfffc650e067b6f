import type { MissionProgress } from '@plotling/core/contracts/missions';
import { getMissionTally, listMissionProgress } from '@plotling/core/progress/missions';
import { useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';

/** Returns undefined when too few days of the week remain to start a mission. */
export function useWeeklyMission(): MissionProgress | undefined {
  const today = useToday();
  return useSnapshot((snapshot) => {
    const tally = getMissionTally(snapshot.weeklyMissionTallies, 'weekly', today);
    return listMissionProgress(tally, snapshot, today)[0];
  });
}
