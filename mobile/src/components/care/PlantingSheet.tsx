import { getCropIds } from '@plotling/core/care/plantCycle';
import type { Plant } from '@plotling/core/contracts/plants';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLatestValue } from '../../hooks/useLatestValue';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CropChecklist } from './CropChecklist';
import { LogDateField } from './LogDateField';

interface PlantingSheetProps {
  /** An empty list closes the sheet. */
  plants: Plant[];
  onClose: () => void;
}

interface PlantingFormValues {
  plantedOn: LocalDate | null;
}

/** Starts planned plants growing, on a date that can be in the past. */
export function PlantingSheet({ plants, onClose }: PlantingSheetProps): ReactElement {
  const { t } = useTranslation('care');
  const today = useToday();
  const { playHaptic } = useServices();
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const isOpen = plants.length > 0;
  const latestPlants = useLatestValue(isOpen ? plants : null) ?? [];
  const cropIds = getCropIds(latestPlants);
  const [checkedCropIds = cropIds, setCheckedCropIds] = useState<string[]>();
  const { control, handleSubmit, formState, reset } = useForm<PlantingFormValues>({
    defaultValues: { plantedOn: null },
  });
  const selectedPlants = latestPlants.filter(({ cropId }) => checkedCropIds.includes(cropId));

  function resetSheet(): void {
    reset();
    setCheckedCropIds(undefined);
  }

  async function savePlanting({ plantedOn }: PlantingFormValues): Promise<void> {
    const changes = { status: 'growing', plantedOn: plantedOn ?? today } as const;
    const results = await Promise.all(
      selectedPlants.map(({ id }) => queueWrite({ type: 'updatePlant', plantId: id, changes })),
    );
    if (results.includes(false)) return;
    playHaptic('success');
    showToast({ message: t('planting.savedToast', { count: results.length }) });
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={resetSheet}
      title={t('planting.title')}
      footer={
        <Button
          label={t('planting.save')}
          isLoading={formState.isSubmitting}
          isDisabled={selectedPlants.length === 0}
          onPress={handleSubmit(savePlanting)}
        />
      }
    >
      <LogDateField control={control} name="plantedOn" label={t('planting.date')} />
      <Text variant="label" color="textMuted">
        {t('planting.hint')}
      </Text>
      <Text variant="labelStrong">{t('planting.plants')}</Text>
      <CropChecklist cropIds={cropIds} checkedCropIds={checkedCropIds} onChange={setCheckedCropIds} />
    </Sheet>
  );
}
