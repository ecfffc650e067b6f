import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';

interface PlantHealthSectionProps {
  plant: Plant;
}

// SCAFFOLD: Plant detail's health chart and photo timeline, or their teaser.
export function PlantHealthSection(_props: PlantHealthSectionProps): ReactElement | null {
  return null;
}
