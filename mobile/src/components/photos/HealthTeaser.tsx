import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedTeaser } from '../ui/LockedTeaser';

export function HealthTeaser(): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <LockedTeaser
      feature="growthMonitoring"
      icon="camera"
      title={t('health.teaserTitle')}
      message={t('health.teaserMessage')}
    />
  );
}
