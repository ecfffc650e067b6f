import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui/Tag';

export function ScoreChangeTag({ change }: { change: number }): ReactElement {
  const { t } = useTranslation('photos');
  if (change === 0) return <Tag label={t('health.steady')} />;
  if (change > 0) return <Tag label={`+${change}`} icon="trending-up" />;
  return <Tag label={`−${Math.abs(change)}`} icon="trending-down" tone="harvest" />;
}
