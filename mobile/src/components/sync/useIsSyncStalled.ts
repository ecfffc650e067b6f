import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';

const STALL_TIMEOUT_MS = 4000;

/** Returns true from when one write has waited for `STALL_TIMEOUT_MS` until the queue is empty. A normal sync never shows. */
export function useIsSyncStalled(): boolean {
  const firstEntryId = useAppSelector((state) => state.account.writeQueue.pending[0]?.id);
  const [isStalled, setIsStalled] = useState(false);
  if (isStalled && firstEntryId === undefined) setIsStalled(false);

  useEffect(() => {
    if (firstEntryId === undefined) return;
    const timer = setTimeout(() => setIsStalled(true), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [firstEntryId]);

  return isStalled;
}
