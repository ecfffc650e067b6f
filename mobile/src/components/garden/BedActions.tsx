import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogCare } from '../../hooks/useLogCare';
import { LogCareSheet } from '../care/LogCareSheet';
import { ActionBar } from './ActionBar';

export function BedActions({ bedId }: { bedId: string }): ReactElement {
  const { t } = useTranslation(['garden', 'care']);
  const logCare = useLogCare();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ActionBar
        actions={[
          { label: t('bed.water'), icon: 'water', onPress: () => logCare({ bedId, type: 'water' }) },
          { label: t('bed.feed'), icon: 'flask-outline', onPress: () => logCare({ bedId, type: 'feed' }) },
          { label: t('care:log.title'), icon: 'create-outline', onPress: () => setIsSheetOpen(true) },
        ]}
      />
      <LogCareSheet bedId={bedId} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
