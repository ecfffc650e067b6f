import type { Season } from '@plotling/core/contracts/seasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadgesQuery, useMissionsQuery } from '../../api/progress';
import { ExportRow } from '../account/ExportRow';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { BadgesCard } from './badges/BadgesCard';
import { SeasonDetails } from './dashboard/SeasonDetails';
import { SeasonHighlights } from './dashboard/SeasonHighlights';
import { MissionsCard } from './missions/MissionsCard';

const SKELETON_HEIGHTS = [146, 220, 220];

/** The parts of the Progress tab that need more than the snapshot. */
export function ProgressSections({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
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
      <SeasonHighlights season={season} />
      <MissionsCard missions={missionsQuery.data} />
      <SeasonDetails season={season} />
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
