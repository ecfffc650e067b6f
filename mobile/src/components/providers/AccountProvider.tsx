import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useErrorBoundary } from '../../hooks/useErrorBoundary';
import { useRuntime } from '../../hooks/useRuntime';
import { openAccount, type Account } from '../../store/account';
import { Splash } from '../layout/Splash';
import { UpgradeProvider } from '../plans/UpgradeProvider';
import { SnapshotGate } from './SnapshotGate';

/** Opens the account of `userId`, and renders its children once there is a snapshot to show. */
export function AccountProvider({ userId, children }: { userId: string; children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const reportError = useErrorBoundary();
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const pendingAccount = openAccount(runtime, userId);
    pendingAccount.then(setAccount, reportError);
    return () => void pendingAccount.then(({ closeAccount }) => closeAccount(), reportError);
  }, [runtime, userId, reportError]);

  if (account?.userId !== userId) return <Splash />;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SnapshotGate>
          <UpgradeProvider>{children}</UpgradeProvider>
        </SnapshotGate>
      </QueryClientProvider>
    </AccountContext>
  );
}
