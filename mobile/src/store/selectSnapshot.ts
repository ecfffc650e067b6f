import { createSelector } from '@reduxjs/toolkit';
import { applyPendingWrites } from './applyPendingWrites';
import { shareResults } from './shareResults';
import type { AppState } from './store';

const applyWritesWithSharing = shareResults(applyPendingWrites);

/** Selects the server's snapshot with the queued writes applied. Unchanged parts keep their identity. */
export const selectSnapshot = createSelector(
  [(state: AppState) => state.account.serverSnapshot, (state: AppState) => state.account.writeQueue.pending],
  (serverSnapshot, pendingEntries) =>
    serverSnapshot && applyWritesWithSharing(serverSnapshot, pendingEntries),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);
