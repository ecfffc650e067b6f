import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { ActiveSeasonCard } from '../../components/garden/ActiveSeasonCard';
import { NextSeasonCard } from '../../components/garden/NextSeasonCard';
import { PastSeasonCard } from '../../components/garden/PastSeasonCard';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { IconTile } from '../../components/ui/IconTile';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { useActiveSeason } from '../../hooks/useActiveSeason';

export function SeasonsScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const activeSeason = useActiveSeason();
  const pastSeasons = useSnapshot(({ seasons }) => seasons.filter(({ status }) => status === 'closed'));

  return (
    <Screen header={<StackHeader title={t('seasons.title')} />}>
      <ActiveSeasonCard season={activeSeason} />
      <NextSeasonCard activeSeason={activeSeason} />
      <Section title={t('seasons.past')}>
        {pastSeasons.map((season) => (
          <PastSeasonCard key={season.id} season={season} />
        ))}
        {pastSeasons.length === 0 && (
          <ListCard>
            <ListRow
              title={t('seasons.noPastTitle')}
              subtitle={t('seasons.noPastMessage')}
              leading={<IconTile icon="albums" />}
            />
          </ListCard>
        )}
      </Section>
    </Screen>
  );
}
