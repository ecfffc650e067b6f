import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutMutation } from '../../api/account';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { AppState } from '../../store/store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

function countUnsyncedEntries({ account: { writeQueue, photoQueue } }: AppState): number {
  return (
    writeQueue.pending.length +
    writeQueue.rejected.length +
    photoQueue.pending.length +
    photoQueue.rejected.length
  );
}

export function SignOutCard(): ReactElement {
  const { t } = useTranslation('support');
  const unsyncedCount = useAppSelector(countUnsyncedEntries);
  const signOut = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestSignOut(): void {
    if (unsyncedCount > 0) setIsConfirming(true);
    else signOut.mutate();
  }

  return (
    <>
      <ListCard>
        <ListRow title={t('signOut.title')} leading={<IconTile icon="log-out" />} onPress={requestSignOut} />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('signOut.confirmTitle')}
        message={t('signOut.unsynced', { count: unsyncedCount })}
        confirmLabel={t('signOut.confirm')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
