import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestValue } from '../../hooks/useLatestValue';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToast } from '../../hooks/useToast';
import type { Write } from '../../store/writes';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export interface Deletion {
  title: string;
  date: string;
  xp: number;
  write: Write;
}

/** Confirms the deletion of a care log or harvest. A null `deletion` closes it. */
export function DeleteRecordSheet({
  deletion,
  onClose,
}: {
  deletion: Deletion | null;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['care', 'common']);
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const latestDeletion = useLatestValue(deletion);
  if (!latestDeletion) return null;
  const { write, ...details } = latestDeletion;

  async function deleteRecord(): Promise<void> {
    onClose();
    if (await queueWrite(write)) showToast({ message: t('history.deletedToast') });
  }

  return (
    <ConfirmSheet
      isOpen={deletion !== null}
      title={t('history.deleteTitle')}
      message={t('history.deleteMessage', details)}
      confirmLabel={t('common:delete')}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}
