import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../device/photos';
import { useServices } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Takes or chooses a photo. When camera access is denied, it offers the gallery. */
export function PhotoSourceButtons({ onPicked }: { onPicked: (photoId: string) => unknown }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [problem, setProblem] = useState<'cameraDenied' | 'failed' | null>(null);
  const isCameraDenied = problem === 'cameraDenied';

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'denied') setProblem('cameraDenied');
      if (result.status === 'picked') onPicked(result.photoId);
    } catch {
      setProblem('failed');
    }
  }

  return (
    <>
      {problem && <Banner tone="warning" icon="camera-outline" message={t(`photoSource.${problem}`)} />}
      {!isCameraDenied && (
        <Button label={t('photoSource.camera')} icon="camera" onPress={() => pickPhoto('camera')} />
      )}
      <Button
        label={t('photoSource.gallery')}
        icon="images-outline"
        variant={isCameraDenied ? 'filled' : 'outlined'}
        onPress={() => pickPhoto('gallery')}
      />
    </>
  );
}
