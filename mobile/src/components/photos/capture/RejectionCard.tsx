import { RETAKE_REASONS } from '@plotling/core/contracts/plantPhotos';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../../../api/errorMessages';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { PhotoUpload } from '../../../store/photoQueue';
import type { RejectedEntry } from '../../../store/syncQueue';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useQueuedPhoto } from '../useQueuedPhoto';

export function RejectionCard({ entry }: { entry: RejectedEntry<PhotoUpload> }): ReactElement {
  const { t } = useTranslation('photos');
  const { retryEntry, discardEntry } = useQueuedPhoto(entry.payload.plantId);
  const retakeReason = RETAKE_REASONS.find((reason) => reason === entry.failureReason);
  const title = retakeReason ? t(`retake.${retakeReason}.title`) : t('retake.failed');
  useAnnouncement(title);

  return (
    <Card tone="warning">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text variant="label">
        {retakeReason ? t(`retake.${retakeReason}.message`) : getFailureMessage(entry.failureCode)}
      </Text>
      <Row wrap>
        {!retakeReason && (
          <Button label={t('retake.retry')} tone="warning" isCompact onPress={() => retryEntry(entry.id)} />
        )}
        <Button
          label={t('retake.discard')}
          icon="trash-outline"
          variant="outlined"
          tone="warning"
          isCompact
          onPress={() => discardEntry(entry.id)}
        />
      </Row>
    </Card>
  );
}
