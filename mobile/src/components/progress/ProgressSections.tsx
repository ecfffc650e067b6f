import type { Season } from '@plotling/core/contracts/seasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadgesQuery, useMissionsQuery } from '../../api/progress';
import { ExportRow } from '../account/ExportRow';
import { Section } from '../layout/Section';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { BadgesCard } from './badges/BadgesCard';
import { SeasonDashboard } from './dashboard/SeasonDashboard';
import { MissionsCard } from './missions/MissionsCard';
import { SeasonChips } from './seasons/SeasonChips';
import { useStartedSeasons } from './seasons/useStartedSeasons';

const SKELETON_HEIGHTS = [146, 300, 220];

/** The parts of the Progress tab that need more than the snapshot. */
export function ProgressSections({
  season,
  onSelectSeason,
}: {
  season: Season;
  onSelectSeason: (seasonId: string) => void;
}): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const seasons = useStartedSeasons();
  const badgesQuery = useBadgesQuery();
  const missionsQuery = useMissionsQuery();
  if (!badgesQuery.data || !missionsQuery.data) {
    return (
      <QueryFallback
        query={badgesQuery.data ? missionsQuery : badgesQuery}
        skeletonHeights={SKELETON_HEIGHTS}
      />
    );
  }

  return (
    <>
      <BadgesCard badges={badgesQuery.data} />
      <MissionsCard missions={missionsQuery.data} />
      <Section title={t('seasonTitle', { name: season.name })}>
        {seasons.length > 1 && (
          <SeasonChips seasons={seasons} selectedId={season.id} onSelect={onSelectSeason} />
        )}
      </Section>
      <SeasonDashboard key={season.id} season={season} />
      <ListCard>
        <ListRow
          title={t('comparison.title')}
          subtitle={t('comparison.subtitle')}
          leading={<IconTile icon="stats-chart" tone="harvest" />}
          onPress={() => navigation.navigate('SeasonComparison')}
        />
        <ExportRow />
      </ListCard>
    </>
  );
}
