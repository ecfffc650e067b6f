import { formatMonthDay } from '@plotling/core/dates/formatDate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { Section } from '../layout/Section';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function GardenSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { placeName, lat, lon } = useSnapshot(({ user }) => user);
  const { zone, lastFrostDate, firstFrostDate } = useClimate();
  const locationSummary = lon === null ? t('garden.noLocation') : placeName || `${lat}°, ${lon}°`;
  const climateSummary =
    lastFrostDate === null || firstFrostDate === null
      ? t('garden.frostFreeSummary', { zone })
      : t('garden.frostSummary', {
          zone,
          lastFrost: formatMonthDay(lastFrostDate),
          firstFrost: formatMonthDay(firstFrostDate),
        });

  return (
    <Section title={t('garden.title')}>
      <ListCard>
        <ListRow
          title={t('garden.location')}
          subtitle={locationSummary}
          leading={<IconTile icon="location" tone="harvest" />}
          onPress={() => navigation.navigate('ChangeLocation')}
        />
        <ListRow
          title={t('garden.climate')}
          subtitle={climateSummary}
          leading={<IconTile icon="thermometer" tone="info" />}
          onPress={() => navigation.navigate('EditClimate', {})}
        />
      </ListCard>
    </Section>
  );
}
