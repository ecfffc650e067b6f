import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/account';
import { useSnapshot } from '../../api/snapshot';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function DeleteAccountCard(): ReactElement {
  const { t } = useTranslation('support');
  const email = useSnapshot(({ user }) => user.email);
  const deletion = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('deletion.title')}
          titleColor="danger"
          subtitle={t('deletion.description')}
          leading={<IconTile icon="trash" tone="danger" />}
          onPress={openConfirmation}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.message', { email })}
        confirmLabel={t('deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
