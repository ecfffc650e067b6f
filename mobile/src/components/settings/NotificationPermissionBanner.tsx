import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';
import { ErrorBanner } from '../ui/ErrorBanner';

export function NotificationPermissionBanner(): ReactElement {
  const { t } = useTranslation('settings');
  const { notifications } = useServices();
  // The query is always stale, so it runs again when the user returns from the phone's settings.
  const {
    data: permission,
    error,
    refetch,
  } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const permissionRequest = useMutation({
    async mutationFn() {
      if (permission === 'denied') await Linking.openSettings();
      else await notifications.requestPermission();
      await refetch();
    },
  });

  if (!permission || permissionRequest.error) return <ErrorBanner error={error ?? permissionRequest.error} />;
  if (permission === 'granted')
    return <Banner tone="primary" icon="notifications" message={t('notifications.granted')} />;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={t(`notifications.${permission}`)}
      action={{
        label: t(permission === 'denied' ? 'notifications.openSettings' : 'notifications.allow'),
        onPress: permissionRequest.mutate,
      }}
    />
  );
}
