import { useCallback } from 'react';
import { saveDraft } from '../store/drafts';
import { useAccount } from './useAccount';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

/** Unsaved input that survives navigation and a restart. `Value` must be JSON. Setting undefined deletes it. */
export function useDraft<Value>(draftKey: string): [Value | undefined, (value: Value | undefined) => void] {
  const { store } = useRuntime();
  const { storage } = useAccount();
  const draft = useAppSelector((state) => state.account.drafts[draftKey] as Value | undefined);
  const setDraft = useCallback(
    (value: Value | undefined) => void saveDraft(store, storage, draftKey, value),
    [store, storage, draftKey],
  );
  return [draft, setDraft];
}
