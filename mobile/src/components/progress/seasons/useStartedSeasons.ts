import type { Season } from '@plotling/core/contracts/seasons';
import { useSnapshot } from '../../../api/snapshot';

/** Returns the active and closed seasons, newest first. */
export function useStartedSeasons(): Season[] {
  return useSnapshot(({ seasons }) => seasons.filter(({ status }) => status !== 'planned'));
}
