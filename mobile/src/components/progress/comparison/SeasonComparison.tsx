import type { Season } from '@plotling/core/contracts/seasons';
import type { ReactElement } from 'react';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { useUnits } from '../../../api/snapshot';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { ComparisonRow } from './ComparisonRow';
import { listComparisonSections } from './comparisonSections';
import { SeasonHeadline } from './SeasonHeadline';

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
      <Row gap="md" align="stretch">
        <SeasonHeadline name={firstSeason.name} figures={firstQuery.data} tone="primary" />
        <SeasonHeadline name={secondSeason.name} figures={secondQuery.data} tone="warning" />
      </Row>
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
