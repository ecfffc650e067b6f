import { isSeasonOutdated } from '@plotling/core/seasons/seasonDates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveSeason } from '../../hooks/useActiveSeason';
import { useHemisphere } from '../../hooks/useHemisphere';
import { useToday } from '../../hooks/useToday';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** Shown once a new gardening year has begun, while records still go into the old season. */
export function NewSeasonCard(): ReactElement | null {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const season = useActiveSeason();
  const isOutdated = isSeasonOutdated(season, useToday(), useHemisphere());
  if (!isOutdated) return null;
  return (
    <ListCard>
      <ListRow
        title={t('newSeason.title')}
        subtitle={t('newSeason.message', { name: season.name })}
        leading={<IconTile icon="albums" />}
        onPress={() => navigation.navigate('Seasons')}
      />
    </ListCard>
  );
}
