import type { ReactElement } from 'react';
import { usePlant } from '../../api/plants';
import { PlantDetail } from '../../components/garden/PlantDetail';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useRouteParams } from '../../navigation/useRouteParams';

const SKELETON_HEIGHTS = [100, 180, 136];

export function PlantScreen(): ReactElement {
  const { plantId } = useRouteParams<'Plant'>();
  const { plant, query } = usePlant(plantId);
  if (plant?.id === plantId) return <PlantDetail key={plantId} plant={plant} />;
  return (
    <Screen header={<StackHeader />}>
      <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
    </Screen>
  );
}
