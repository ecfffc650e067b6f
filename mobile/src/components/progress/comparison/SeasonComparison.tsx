import type { Season } from '@plotling/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { useUnits } from '../../../api/snapshot';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { QueryFallback } from '../../ui/QueryFallback';
import { ComparisonRow } from './ComparisonRow';
import { listComparisonSections } from './comparisonSections';

const SKELETON_HEIGHTS = [170, 260, 170];

export function SeasonComparison({
  firstSeason,
  secondSeason,
}: {
  firstSeason: Season;
  secondSeason: Season;
}): ReactElement {
  const units = useUnits();
  const firstQuery = useSeasonFiguresQuery(firstSeason.id);
  const secondQuery = useSeasonFiguresQuery(secondSeason.id);
  if (!firstQuery.data || !secondQuery.data) {
    return (
      <QueryFallback query={firstQuery.data ? secondQuery : firstQuery} skeletonHeights={SKELETON_HEIGHTS} />
    );
  }

  return (
    <>
      {listComparisonSections([firstQuery.data, secondQuery.data], units).map(({ title, comparisons }) => (
        <Section key={title} title={title}>
          <ListCard>
            {comparisons.map((comparison) => (
              <ComparisonRow
                key={comparison.label}
                comparison={comparison}
                seasonNames={[firstSeason.name, secondSeason.name]}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
