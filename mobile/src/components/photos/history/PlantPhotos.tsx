import type { Plant } from '@plotling/core/contracts/plants';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantPhotos } from '../../../api/plantPhotos';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { useQueuedPhoto } from '../useQueuedPhoto';
import { PhotoHistory } from './PhotoHistory';
import { QueuedPhotoRow } from './QueuedPhotoRow';

const SKELETON_HEIGHTS = [236, 156];

export function PlantPhotos({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const query = usePlantPhotos(plant.id);
  const { pendingEntry, rejectedEntry } = useQueuedPhoto(plant.id);
  const queuedEntry = pendingEntry ?? rejectedEntry;
  const hasPhotos = query.data ? query.data.length > 0 : plant.lastPhotoOn !== null;

  return (
    <>
      {queuedEntry && <QueuedPhotoRow upload={queuedEntry.payload} isPending={pendingEntry !== undefined} />}
      {query.data && <PhotoHistory photos={query.data} />}
      {hasPhotos && !query.data && (
        <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />
      )}
      {!hasPhotos && !queuedEntry && plant.status === 'growing' && (
        <Card>
          <EmptyState
            isCompact
            illustration="weekly-photo"
            title={t('health.emptyTitle')}
            message={t('health.emptyMessage')}
            action={{
              label: t('health.firstPhoto'),
              onPress: () => navigation.navigate('WeeklyPhoto', { plantId: plant.id }),
            }}
          />
        </Card>
      )}
    </>
  );
}
