import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshotQuery } from '../../api/snapshot';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import { Banner } from '../ui/Banner';
import { useIsSyncStalled } from './useIsSyncStalled';

export function SyncStatusBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const isOnline = useIsOnline();
  const isStalled = useIsSyncStalled();
  const { isError } = useSnapshotQuery();
  const count = useAppSelector(
    ({ account }) => account.writeQueue.pending.length + account.photoQueue.pending.length,
  );
  const action = { label: t('common:retry'), onPress: useRefresh() };

  if (!isOnline)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={count > 0 ? t('offlinePending', { count }) : t('offline')}
      />
    );
  if (isStalled)
    return (
      <Banner tone="info" icon="cloud-upload-outline" message={t('pending', { count })} action={action} />
    );
  if (isError)
    return <Banner tone="danger" icon="alert-circle" message={t('refreshFailed')} action={action} />;
  return null;
}
