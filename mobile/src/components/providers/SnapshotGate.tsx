import type { PropsWithChildren, ReactNode } from 'react';
import { useSnapshotQuery } from '../../api/snapshot';
import { useAppSelector } from '../../hooks/useAppSelector';
import { SnapshotFallback } from '../layout/SnapshotFallback';

/** Renders its children from the cached snapshot at once. Only the first sign-in on a phone waits for the request. */
export function SnapshotGate({ children }: PropsWithChildren): ReactNode {
  const query = useSnapshotQuery();
  const hasSnapshot = useAppSelector((state) => state.account.serverSnapshot !== null);
  return hasSnapshot ? children : <SnapshotFallback query={query} />;
}
