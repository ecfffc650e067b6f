import { zodResolver } from '@hookform/resolvers/zod';
import { getCrop } from '@plotling/core/catalogue/crops';
import { MAXIMUM_NOTE_LENGTH } from '@plotling/core/contracts/care';
import type { Plant } from '@plotling/core/contracts/plants';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../api/snapshot';
import { useDraftForm } from '../../hooks/useDraftForm';
import { CropTile } from '../illustrations/CropTile';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { harvestFormSchema, type HarvestFormOutput, type HarvestFormValues } from './harvestFormSchema';
import { LogDateField } from './LogDateField';
import { useLogHarvest } from './useLogHarvest';

const WEIGHT_UNITS = { metric: ['g', 'kg'], us: ['oz', 'lb'] } as const;
const MAXIMUM_AMOUNT_LENGTH = 12;

interface HarvestFormSheetProps {
  plant: Plant;
  isOpen: boolean;
  onClose: () => void;
  onLogged?: () => void;
}

export function HarvestFormSheet({ plant, isOpen, onClose, onLogged }: HarvestFormSheetProps): ReactElement {
  const { t } = useTranslation(['care', 'garden']);
  const weightUnits = WEIGHT_UNITS[useUnits()];
  const logHarvest = useLogHarvest(plant.id);
  const [finalHarvest, setFinalHarvest] = useState<HarvestFormOutput | null>(null);
  const { control, handleSubmit, formState, clearErrors, clearForm } = useDraftForm<
    HarvestFormValues,
    HarvestFormOutput
  >(
    `harvest:${plant.id}:${weightUnits[0]}`,
    { weight: '', unit: weightUnits[0], count: '', date: null, note: '', isFinal: false },
    zodResolver(harvestFormSchema),
  );

  async function saveHarvest(output: HarvestFormOutput): Promise<void> {
    if (!(await logHarvest(output))) return;
    clearForm();
    onClose();
    onLogged?.();
  }

  function confirmFinalHarvest(): void {
    setFinalHarvest(null);
    onClose();
    if (finalHarvest) void saveHarvest(finalHarvest);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && finalHarvest === null}
        onClose={onClose}
        title={t('harvest.title')}
        footer={
          <Button
            label={t('harvest.save')}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit((output) =>
              output.isFinal ? setFinalHarvest(output) : saveHarvest(output),
            )}
          />
        }
      >
        <ListRow
          title={getCrop(plant.cropId).name}
          subtitle={t('harvest.hint')}
          leading={<CropTile cropId={plant.cropId} tone="harvest" />}
        />
        <FormTextField
          control={control}
          name="weight"
          label={t('harvest.weight')}
          inputMode="decimal"
          maxLength={MAXIMUM_AMOUNT_LENGTH}
          trailing={
            <Controller
              control={control}
              name="unit"
              render={({ field }) => (
                <>
                  {weightUnits.map((unit) => (
                    <Chip
                      key={unit}
                      label={unit}
                      isSelected={field.value === unit}
                      onPress={() => field.onChange(unit)}
                    />
                  ))}
                </>
              )}
            />
          }
        />
        <FormTextField
          control={control}
          name="count"
          label={t('harvest.count')}
          inputMode="numeric"
          maxLength={MAXIMUM_AMOUNT_LENGTH}
          onChangeText={() => clearErrors('weight')}
        />
        <LogDateField control={control} name="date" label={t('date')} minimumDate={plant.plantedOn} />
        <FormTextField
          control={control}
          name="note"
          label={t('note')}
          placeholder={t('harvest.notePlaceholder')}
          invalidMessage={t('invalidNote')}
          maxLength={MAXIMUM_NOTE_LENGTH}
        />
        <Controller
          control={control}
          name="isFinal"
          render={({ field }) => (
            <SwitchRow
              title={t('harvest.isFinal')}
              subtitle={t('harvest.isFinalHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={finalHarvest !== null}
        title={t('garden:plant.finishTitle', { crop: getCrop(plant.cropId).pluralName })}
        message={t('garden:plant.finishMessage')}
        confirmLabel={t('harvest.saveFinal')}
        onConfirm={confirmFinalHarvest}
        onClose={() => setFinalHarvest(null)}
      />
    </>
  );
}
