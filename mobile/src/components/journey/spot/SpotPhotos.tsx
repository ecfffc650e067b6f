import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SpotPhotoSlot } from './SpotPhotoSlot';

const TIMES_OF_DAY = ['morning', 'noon', 'afternoon'] as const;

type TimeOfDay = (typeof TIMES_OF_DAY)[number];
export type PhotoIdByTime = Partial<Record<TimeOfDay, string>>;

interface SpotPhotosProps {
  photoIdByTime: PhotoIdByTime;
  onChange: (photoIdByTime: PhotoIdByTime) => void;
}

export function SpotPhotos({ photoIdByTime, onChange }: SpotPhotosProps): ReactElement {
  const { t } = useTranslation('journey');
  const { photos } = useServices();
  const [selectedTime, setSelectedTime] = useState<TimeOfDay>('morning');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(time: TimeOfDay): void {
    setSelectedTime(time);
    setIsSheetOpen(true);
  }

  function removePhoto(photoId: string): void {
    onChange(Object.fromEntries(Object.entries(photoIdByTime).filter(([, id]) => id !== photoId)));
    photos.deletePhoto(photoId);
  }

  return (
    <Column gap="sm">
      <Text variant="labelStrong">{t('spot.photoPrompt')}</Text>
      <Row align="flex-start">
        {TIMES_OF_DAY.map((time) => (
          <SpotPhotoSlot
            key={time}
            time={t(`spot.times.${time}`)}
            photoId={photoIdByTime[time]}
            onAdd={() => openSheet(time)}
            onRemove={removePhoto}
          />
        ))}
      </Row>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPicked={(photoId) => onChange({ ...photoIdByTime, [selectedTime]: photoId })}
      />
    </Column>
  );
}
