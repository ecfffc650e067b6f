import type { TierGate } from '@plotling/core/tiers/tiers';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface UpgradeRequest {
  gate: TierGate;
  /** Resumes the blocked action once the user has a tier that allows it. It must not check the tier again. */
  onUpgraded?: () => void;
}

export const UpgradeContext = createContext<((request: UpgradeRequest) => void) | null>(null);

/** Returns a function that opens the upgrade sheet. */
export function useUpgradeSheet(): (request: UpgradeRequest) => void {
  return useRequiredContext(UpgradeContext, 'UpgradeProvider');
}
