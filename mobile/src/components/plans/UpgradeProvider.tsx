import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { UpgradeContext, type UpgradeRequest } from '../../hooks/useUpgradeSheet';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

// SCAFFOLD
export function UpgradeProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<UpgradeRequest | null>(null);
  return (
    <UpgradeContext value={setRequest}>
      {children}
      <Sheet isOpen={request !== null} onClose={() => setRequest(null)} title="Upgrade">
        <Button label="Restore purchases" onPress={() => setRequest(null)} />
        <Button label="Not now" onPress={() => setRequest(null)} />
      </Sheet>
    </UpgradeContext>
  );
}
