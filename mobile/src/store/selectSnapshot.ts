import { createSelector } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { applyWrite } from './applyWrite';
import type { AppState } from './store';

/** Selects the server's snapshot with the queued writes applied. Parts that no write changes keep their identity. */
export const selectSnapshot = createSelector(
  [(state: AppState) => state.account.serverSnapshot, (state: AppState) => state.account.writeQueue.pending],
  (serverSnapshot, pendingEntries) =>
    serverSnapshot && replaceEqualDeep(serverSnapshot, pendingEntries.reduce(applyWrite, serverSnapshot)),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);
