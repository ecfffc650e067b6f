import { getCropIds } from '@plotling/core/care/plantCycle';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { useSnapshot } from '../../../api/snapshot';
import { useActiveSeason } from '../../../hooks/useActiveSeason';

/** Returns the crops of the active season. Until its figures have loaded, these are the ones still growing. */
export function useGrownCropIds(): string[] {
  const growingPlants = useSnapshot(({ beds }) =>
    beds.flatMap(({ plants }) => plants).filter(({ status }) => status === 'growing'),
  );
  const { data: figures } = useSeasonFiguresQuery(useActiveSeason().id);
  return getCropIds([...growingPlants, ...(figures?.crops ?? [])]);
}
