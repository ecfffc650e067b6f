import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../theme/radii';
import { sizes } from '../../../theme/spacing';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import type { PhotoUpload } from '../../../store/photoQueue';
import { LocalImage } from '../LocalImage';

/** Opens Weekly Photo, which shows the upload's progress or why it was rejected. */
export function QueuedPhotoRow({
  upload,
  isPending,
}: {
  upload: PhotoUpload;
  isPending: boolean;
}): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title={t('transfer.photo')}
        subtitle={t(isPending ? 'timeline.pending' : 'timeline.rejected')}
        leading={<LocalImage photoId={upload.photoId} style={styles.image} />}
        onPress={() => navigation.navigate('WeeklyPhoto', { plantId: upload.plantId })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  image: { width: sizes.tile, height: sizes.tile, borderRadius: radii.control },
});
