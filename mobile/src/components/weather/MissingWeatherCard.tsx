import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAwaitingForecast } from '../../api/forecast';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function MissingWeatherCard(): ReactElement {
  const { t } = useTranslation('alerts');
  const status = useIsAwaitingForecast() ? 'loading' : 'unavailable';
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={status === 'loading' ? 'partly-sunny' : 'cloud-offline'} tone="info" />}
        title={t(`weather.${status}`)}
        subtitle={t(`weather.${status}Message`)}
      />
    </ListCard>
  );
}
