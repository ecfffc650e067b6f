import type { Plant } from '@plotling/core/contracts/plants';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../api/snapshot';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { HarvestSheet } from '../care/HarvestSheet';
import { LogCareSheet } from '../care/LogCareSheet';
import { PlantingSheet } from '../care/PlantingSheet';
import { Button } from '../ui/Button';
import { ActionBar, type Action } from './ActionBar';

/** The footer of a planned or growing plant. */
export function PlantActions({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['garden', 'care']);
  const navigation = useNavigation();
  const showUpgradeSheet = useUpgradeSheet();
  const hasMonitoring = useHasFeature('growthMonitoring');
  const [openSheet, setOpenSheet] = useState<'planting' | 'care' | 'harvest' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function takeWeeklyPhoto(): void {
    const openCamera = (): void => navigation.navigate('WeeklyPhoto', { plantId: plant.id });
    if (hasMonitoring) openCamera();
    else showUpgradeSheet({ gate: 'growthMonitoring', onUpgraded: openCamera });
  }

  const photoAction: Action = {
    label: t('plant.weeklyPhoto'),
    icon: hasMonitoring ? 'camera' : 'lock-closed-outline',
    onPress: takeWeeklyPhoto,
  };
  const logActions: Action[] = [
    { label: t('care:log.title'), icon: 'water-outline', onPress: () => setOpenSheet('care') },
    { label: t('care:harvest.title'), icon: 'basket-outline', onPress: () => setOpenSheet('harvest') },
  ];

  return (
    <>
      {plant.status === 'planned' ? (
        <Button label={t('care:planting.title')} icon="leaf" onPress={() => setOpenSheet('planting')} />
      ) : (
        <ActionBar actions={hasMonitoring ? [photoAction, ...logActions] : [...logActions, photoAction]} />
      )}
      <PlantingSheet plants={openSheet === 'planting' ? [plant] : []} onClose={closeSheet} />
      <LogCareSheet bedId={plant.bedId} plant={plant} isOpen={openSheet === 'care'} onClose={closeSheet} />
      <HarvestSheet plant={openSheet === 'harvest' ? plant : null} onClose={closeSheet} />
    </>
  );
}
