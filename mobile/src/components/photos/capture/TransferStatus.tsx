import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getFailureMessage } from '../../../api/errorMessages';
import { usePhotoTransfer } from '../../../api/plantPhotos';
import { useAccount } from '../../../hooks/useAccount';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PhotoTransfer } from '../../../store/photoCache';
import { useTheme } from '../../../theme/theme';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** The part of the progress bar that the upload fills. The rest stands for the analysis. */
const UPLOAD_SHARE = 0.8;

function getOverallProgress(transfer: PhotoTransfer): number {
  return UPLOAD_SHARE * (transfer.stage === 'uploading' ? transfer.progress : 1);
}

/** The progress of a pending photo. The failure of a photo ahead of it in the queue delays it too. */
export function TransferStatus({ photoId }: { photoId: string }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { colors } = useTheme();
  const { photoQueue } = useAccount();
  const isOnline = useIsOnline();
  const transfer = usePhotoTransfer();
  const isDelayed = !isOnline || transfer?.stage === 'failed';
  const isActive = transfer?.photoId === photoId && transfer.stage !== 'failed';
  const title = t(`transfer.${isActive ? transfer.stage : 'waiting'}`);
  useAnnouncement(isDelayed ? t('transfer.saved') : title);

  if (isDelayed) {
    const failureCode = isOnline && transfer?.stage === 'failed' ? transfer.failureCode : 'network';
    return (
      <>
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={getFailureMessage(failureCode)}
          action={isOnline ? { label: t('common:retry'), onPress: photoQueue.flushEntries } : undefined}
        />
        <Card gap="xs">
          <Text variant="heading" role="heading">
            {t('transfer.saved')}
          </Text>
          <Text variant="label" color="textMuted">
            {t('transfer.willRetry')}
          </Text>
        </Card>
      </>
    );
  }

  return (
    <Card gap="md">
      <Row>
        <Text variant="heading" role="heading" fill>
          {title}
        </Text>
        <ActivityIndicator color={colors.primary} aria-hidden />
      </Row>
      <ProgressBar accessibilityLabel={title} progress={isActive ? getOverallProgress(transfer) : 0} />
      <Text variant="label" color="textMuted">
        {t('transfer.canLeave')}
      </Text>
    </Card>
  );
}
