import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { UpgradeContext, type UpgradeRequest } from '../../hooks/useUpgradeSheet';
import { UpgradeSheet } from './UpgradeSheet';

export function UpgradeProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<UpgradeRequest | null>(null);
  return (
    <UpgradeContext value={setRequest}>
      {children}
      {request && <UpgradeSheet {...request} onHidden={() => setRequest(null)} />}
    </UpgradeContext>
  );
}
