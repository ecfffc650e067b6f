import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '../../api/apiErrors';
import { getFailureMessage } from '../../api/errorMessages';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  failureCode: FailureCode;
  onRetry: () => unknown;
  isCompact?: boolean;
}

export function ErrorState({ failureCode, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = failureCode === 'network';
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'offlineTitle' : 'loadFailedTitle')}
      message={getFailureMessage(failureCode)}
      action={{ label: t('retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
