import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { formatRelativeDate } from '../../../locales/formatDates';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function NextSeasonRow(): ReactElement {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const today = useToday();
  const seasons = useSnapshot((snapshot) => snapshot.seasons);
  const plannedSeason = seasons.find(({ status }) => status === 'planned');

  function describeSeason(): string {
    if (plannedSeason)
      return t('finish.seasonPlanned', { date: formatRelativeDate(plannedSeason.startDate, today) });
    // The server creates the second season, so a single season means that the last step is still queued.
    return t(seasons.length === 1 ? 'finish.seasonPending' : 'finish.seasonsHint');
  }

  return (
    <ListRow
      title={plannedSeason ? t('finish.seasonName', { name: plannedSeason.name }) : t('finish.seasons')}
      subtitle={describeSeason()}
      leading={<IconTile icon="calendar" />}
      onPress={() => navigation.navigate('Seasons')}
    />
  );
}
