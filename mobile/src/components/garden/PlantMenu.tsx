import { isLivingPlant } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToast } from '../../hooks/useToast';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { EditPlantSheet } from './EditPlantSheet';

const ENDINGS = [
  { action: 'finish', status: 'harvested' },
  { action: 'remove', status: 'removed' },
] as const;

type Ending = (typeof ENDINGS)[number];

/** The header's options button of a living plant, with the sheets that it leads to. */
export function PlantMenu({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | Ending['action'] | null>(null);
  const crop = getCrop(plant.cropId);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function endPlant({ action, status }: Ending): Promise<void> {
    closeSheet();
    if (
      !isLivingPlant(plant) ||
      !(await queueWrite({ type: 'updatePlant', plantId: plant.id, changes: { status } }))
    )
      return;
    showToast({ message: t(`plant.${action}Toast`, { crop: crop.name }) });
    navigation.goBack();
  }

  return (
    <>
      {isLivingPlant(plant) && (
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('plant.options')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={crop.name}>
        <ListCard>
          <ListRow
            title={t('plant.edit')}
            subtitle={t('plant.editHint')}
            leading={<IconTile icon="pencil" />}
            onPress={() => setOpenSheet('edit')}
          />
          {plant.status === 'growing' && (
            <ListRow
              title={t('plant.finish')}
              subtitle={t('plant.finishHint')}
              leading={<IconTile {...EVENT_STYLES.harvest} />}
              onPress={() => setOpenSheet('finish')}
            />
          )}
          <ListRow
            title={t('plant.remove')}
            titleColor="danger"
            subtitle={t('plant.removeHint')}
            leading={<IconTile icon="trash" tone="danger" />}
            onPress={() => setOpenSheet('remove')}
          />
        </ListCard>
      </Sheet>
      <EditPlantSheet plant={plant} isOpen={openSheet === 'edit'} onClose={closeSheet} />
      {ENDINGS.map((ending) => (
        <ConfirmSheet
          key={ending.action}
          isOpen={openSheet === ending.action}
          title={t(`plant.${ending.action}Title`, { crop: crop.pluralName })}
          message={t(`plant.${ending.action}Message`)}
          confirmLabel={t(`plant.${ending.action}Confirm`)}
          onConfirm={() => endPlant(ending)}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
