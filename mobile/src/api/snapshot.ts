import { getUserClimate } from '@plotling/core/climate/climate';
import type { Climate } from '@plotling/core/contracts/climate';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { hasFeature, type Feature } from '@plotling/core/tiers/tiers';
import type { UnitSystem } from '@plotling/core/units/units';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useRuntime } from '../hooks/useRuntime';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectSnapshot } from '../store/selectSnapshot';
import { getSnapshotQueryOptions, SNAPSHOT_QUERY_KEY } from './snapshotQuery';

/** The state of the request. Read its data with `useSnapshot`, which includes queued writes. */
export function useSnapshotQuery(): UseQueryResult<Snapshot> {
  return useQuery(getSnapshotQueryOptions(useRuntime().apiClient));
}

/** Selects from the account's current state, and re-renders only when the result differs shallowly. */
export function useSnapshot<Selection>(selectValue: (snapshot: Snapshot) => Selection): Selection {
  return useAppSelector((state) => {
    const snapshot = selectSnapshot(state);
    if (!snapshot) throw new Error('useSnapshot was called outside SnapshotGate');
    return selectValue(snapshot);
  }, shallowEqual);
}

export function useUnits(): UnitSystem {
  return useSnapshot(({ user }) => user.units);
}

export function useHasFeature(feature: Feature): boolean {
  return useSnapshot(({ user }) => hasFeature(user.tier, feature));
}

export function useClimate(): Climate {
  const climate = useSnapshot(({ user }) => getUserClimate(user));
  if (!climate) throw new Error('useClimate was called before onboarding set a location');
  return climate;
}

/** Shows the result of a direct request at once, then refetches everything that it may have changed. */
export async function updateSnapshot(
  queryClient: QueryClient,
  applyChange: (snapshot: Snapshot) => Snapshot,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: SNAPSHOT_QUERY_KEY });
  queryClient.setQueryData<Snapshot>(SNAPSHOT_QUERY_KEY, (snapshot) => snapshot && applyChange(snapshot));
  void queryClient.invalidateQueries();
}
