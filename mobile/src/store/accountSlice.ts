import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoUpload } from './photoQueue';
import type { QueueState } from './syncQueue';
import type { Write } from './writes';

interface AccountState {
  /** Mirrors the query cache, so that one selector can combine it with `writeQueue`. */
  serverSnapshot: Snapshot | null;
  writeQueue: QueueState<Write>;
  photoQueue: QueueState<PhotoUpload>;
  drafts: Record<string, unknown>;
}

export const INITIAL_ACCOUNT_STATE: AccountState = {
  serverSnapshot: null,
  writeQueue: { pending: [], rejected: [] },
  photoQueue: { pending: [], rejected: [] },
  drafts: {},
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: INITIAL_ACCOUNT_STATE,
  reducers: {
    updateAccountState: (state, action: PayloadAction<Partial<AccountState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateAccountState } = accountSlice.actions;
