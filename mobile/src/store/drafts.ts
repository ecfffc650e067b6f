import { updateAccountState } from './accountSlice';
import { readJson, type KeyValueStorage } from './storage';
import type { AppStore } from './store';

const STORAGE_KEY = 'drafts';

export async function restoreDrafts(store: AppStore, storage: KeyValueStorage): Promise<void> {
  store.dispatch(updateAccountState({ drafts: (await readJson(storage, STORAGE_KEY)) ?? {} }));
}

/** An undefined `value` deletes the draft. */
export async function saveDraft(
  store: AppStore,
  storage: KeyValueStorage,
  draftKey: string,
  value: unknown,
): Promise<void> {
  const drafts = { ...store.getState().account.drafts, [draftKey]: value };
  store.dispatch(updateAccountState({ drafts }));
  await storage.setItem(STORAGE_KEY, JSON.stringify(drafts));
}
