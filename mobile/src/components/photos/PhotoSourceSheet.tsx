import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../device/photos';
import { useServices } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onPicked: (photoId: string) => void;
}

/** Takes or chooses a photo. When camera access is denied, it offers the gallery. */
export function PhotoSourceSheet({ isOpen, onClose, onPicked }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [problem, setProblem] = useState<'cameraDenied' | 'failed' | null>(null);
  const isCameraDenied = problem === 'cameraDenied';

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'denied') setProblem('cameraDenied');
      if (result.status !== 'picked') return;
      onClose();
      onPicked(result.photoId);
    } catch {
      setProblem('failed');
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} onHidden={() => setProblem(null)} title={t('photoSource.title')}>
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
    </Sheet>
  );
}
