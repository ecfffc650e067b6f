import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { ActiveSeasonCard } from '../../components/garden/ActiveSeasonCard';
import { NextSeasonCard } from '../../components/garden/NextSeasonCard';
import { formatSeasonDates } from '../../components/garden/seasonText';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { IconTile } from '../../components/ui/IconTile';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { useActiveSeason } from '../../hooks/useActiveSeason';
import { useToday } from '../../hooks/useToday';

export function SeasonsScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const today = useToday();
  const activeSeason = useActiveSeason();
  const pastSeasons = useSnapshot(({ seasons }) => seasons.filter(({ status }) => status === 'closed'));

  return (
    <Screen header={<StackHeader title={t('seasons.title')} />}>
      <ActiveSeasonCard season={activeSeason} />
      <NextSeasonCard activeSeason={activeSeason} />
      <Section title={t('seasons.past')}>
        <ListCard>
          {pastSeasons.length === 0 && (
            <ListRow
              title={t('seasons.noPastTitle')}
              subtitle={t('seasons.noPastMessage')}
              leading={<IconTile icon="albums" />}
            />
          )}
          {pastSeasons.map((season) => (
            <ListRow
              key={season.id}
              title={t('season', { name: season.name })}
              subtitle={formatSeasonDates(season, today)}
              leading={<IconTile icon="albums" tone="harvest" />}
              onPress={() => navigation.navigate('Season', { seasonId: season.id })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
