import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { PhotoSourceButtons } from './PhotoSourceButtons';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  message?: string;
  onClose: () => void;
  onPicked: (photoId: string) => void;
}

export function PhotoSourceSheet({
  isOpen,
  message,
  onClose,
  onPicked,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();

  function handlePicked(photoId: string): void {
    onClose();
    onPicked(photoId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('photoSource.title')}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      <PhotoSourceButtons onPicked={handlePicked} />
    </Sheet>
  );
}
