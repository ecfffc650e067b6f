import type { Season } from '@plotling/core/contracts/seasons';
import { hasCareOrHarvest } from '@plotling/core/progress/seasonTotals';
import type { ReactElement } from 'react';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { QueryFallback } from '../../ui/QueryFallback';
import { CareActivityCard } from './CareActivityCard';
import { HarvestCard } from './HarvestCard';

const SKELETON_HEIGHTS = [220, 220];

/** The harvest chart and the care heatmap. A season without records has neither. */
export function SeasonHighlights({ season }: { season: Season }): ReactElement | null {
  const query = useSeasonFiguresQuery(season.id);
  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />;
  if (!hasCareOrHarvest(query.data)) return null;
  return (
    <>
      <HarvestCard season={season} figures={query.data} />
      <CareActivityCard season={season} figures={query.data} />
    </>
  );
}
