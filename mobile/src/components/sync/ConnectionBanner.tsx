import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

// SCAFFOLD: add the pending count, rejected entries and a failed refresh.
export function ConnectionBanner(): ReactElement | null {
  return useIsOnline() ? null : (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message="You're offline. Showing what's on this phone."
    />
  );
}
