import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp } from 'react-native';
import { useServices } from '../../hooks/useRuntime';

/** A photo that is still on the phone. */
export function LocalImage({
  photoId,
  style,
}: {
  photoId: string;
  style: StyleProp<ImageStyle>;
}): ReactElement {
  const { t } = useTranslation('photos');
  const { photos } = useServices();
  return (
    <Image
      source={{ uri: photos.getPhotoUri(photoId) }}
      accessible
      accessibilityLabel={t('transfer.photo')}
      style={style}
    />
  );
}
