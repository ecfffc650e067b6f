import { isStepDone } from '@plotling/core/journey/journeyProgress';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import { useSeasonFiguresQuery } from '../../api/progress';
import { useSnapshot } from '../../api/snapshot';
import { useActiveSeason } from '../../hooks/useActiveSeason';
import { usePendingWrites } from '../../hooks/usePendingWrites';

/** A final harvest removes its plant from the snapshot, so the queue and the season's figures count too. */
export function useHasHarvested(): boolean {
  const isInSnapshot = useSnapshot(
    ({ journey, beds }) =>
      isStepDone(journey, 'harvest') ||
      beds.flatMap(({ plants }) => plants).some(({ lastHarvestOn }) => lastHarvestOn !== null),
  );
  const isQueued = usePendingWrites().some(({ type }) => type === 'createHarvest');
  const { data: figures } = useSeasonFiguresQuery(useActiveSeason().id);
  return isInSnapshot || isQueued || (figures !== undefined && getSeasonTotals(figures).harvestCount > 0);
}
