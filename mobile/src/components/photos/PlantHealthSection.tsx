import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useHasFeature } from '../../api/snapshot';
import { HealthTeaser } from './HealthTeaser';
import { PlantPhotos } from './history/PlantPhotos';

/** Plant detail's health chart and photo timeline, or their teaser. */
export function PlantHealthSection({ plant }: { plant: Plant }): ReactElement | null {
  const hasMonitoring = useHasFeature('growthMonitoring');
  if (hasMonitoring) return <PlantPhotos plant={plant} />;
  return plant.status === 'growing' || plant.lastPhotoOn !== null ? <HealthTeaser /> : null;
}
