import { getHemisphere, type Hemisphere } from '@plotling/core/climate/climate';
import { useSnapshot } from '../api/snapshot';

export function useHemisphere(): Hemisphere {
  return useSnapshot(({ user }) => getHemisphere(user.lat ?? 0));
}
