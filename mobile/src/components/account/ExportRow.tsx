import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useExportMutation } from '../../api/account';
import { getErrorMessage } from '../../api/errorMessages';
import { useHasFeature } from '../../api/snapshot';
import { useToast } from '../../hooks/useToast';
import { useTheme } from '../../theme/theme';
import { LockedRow } from '../settings/LockedRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('support');
  const { colors } = useTheme();
  const showToast = useToast();
  const hasExport = useHasFeature('export');
  const dataExport = useExportMutation();
  const rowProps = { title: t('export.title'), leading: <IconTile icon="download" tone="info" /> };

  function startExport(): void {
    dataExport.mutate(undefined, { onError: (error) => showToast({ message: getErrorMessage(error) }) });
  }

  if (!hasExport) return <LockedRow {...rowProps} feature="export" onUpgraded={startExport} />;
  if (dataExport.isPending) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('export.preparing')}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    );
  }
  return <ListRow {...rowProps} subtitle={t('export.description')} onPress={startExport} />;
}
