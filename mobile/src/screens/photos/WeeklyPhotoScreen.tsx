import type { ReactElement } from 'react';
import { useHasFeature } from '../../api/snapshot';
import { Screen } from '../../components/layout/Screen';
import { PhotoGuidance } from '../../components/photos/capture/PhotoGuidance';
import { WeeklyPhotoFlow } from '../../components/photos/capture/WeeklyPhotoFlow';
import { WeeklyPhotoHeader } from '../../components/photos/capture/WeeklyPhotoHeader';
import { HealthTeaser } from '../../components/photos/HealthTeaser';
import { useRouteParams } from '../../navigation/useRouteParams';

export function WeeklyPhotoScreen(): ReactElement {
  const { plantId } = useRouteParams<'WeeklyPhoto'>();
  const hasMonitoring = useHasFeature('growthMonitoring');
  if (hasMonitoring) return <WeeklyPhotoFlow key={plantId} plantId={plantId} />;
  return (
    <Screen header={<WeeklyPhotoHeader plantId={plantId} />}>
      <HealthTeaser />
      <PhotoGuidance />
    </Screen>
  );
}
