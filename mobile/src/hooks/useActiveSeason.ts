import type { Season } from '@plotling/core/contracts/seasons';
import { useSnapshot } from '../api/snapshot';

export function useActiveSeason(): Season {
  const season = useSnapshot(({ seasons }) => seasons.find(({ status }) => status === 'active'));
  if (!season) throw new Error('The snapshot has no season with status "active"');
  return season;
}
