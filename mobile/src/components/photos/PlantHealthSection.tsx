import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useHasFeature } from '../../api/snapshot';
import { HealthTeaser } from './HealthTeaser';
import { PlantPhotos } from './history/PlantPhotos';

/** Plant detail's health chart and photo timeline, or their teaser. Photos from before a downgrade stay visible. */
export function PlantHealthSection({ plant }: { plant: Plant }): ReactElement {
  const hasMonitoring = useHasFeature('growthMonitoring');
  if (hasMonitoring) return <PlantPhotos plant={plant} />;
  return (
    <>
      {plant.lastPhotoOn !== null && <PlantPhotos plant={plant} />}
      {plant.status === 'growing' && <HealthTeaser />}
    </>
  );
}
