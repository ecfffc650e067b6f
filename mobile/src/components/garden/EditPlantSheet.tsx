import { zodResolver } from '@hookform/resolvers/zod';
import { getCrop } from '@plotling/core/catalogue/crops';
import { MAXIMUM_VARIETY_LENGTH, varietySchema, type Plant } from '@plotling/core/contracts/plants';
import { localDateSchema } from '@plotling/core/contracts/primitives';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { LogDateField } from '../care/LogDateField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const plantFormSchema = z.object({ variety: varietySchema, plantedOn: localDateSchema.nullable() });

export function EditPlantSheet({
  plant,
  isOpen,
  onClose,
}: {
  plant: Plant;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['garden', 'care', 'common']);
  const queueWrite = useQueueWrite();
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(plantFormSchema),
    values: { variety: plant.variety, plantedOn: plant.plantedOn },
  });
  const typedVariety = useWatch({ control, name: 'variety' });

  /** Sends only the edited fields, so that it cannot overwrite a change from another phone. */
  async function savePlant({ variety, plantedOn }: z.infer<typeof plantFormSchema>): Promise<void> {
    const changes = {
      ...(variety !== plant.variety && { variety }),
      ...(plantedOn !== plant.plantedOn && { plantedOn }),
    };
    const isUnchanged = Object.keys(changes).length === 0;
    if (isUnchanged || (await queueWrite({ type: 'updatePlant', plantId: plant.id, changes }))) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('plant.edit')}
      footer={
        <Button
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(savePlant)}
        />
      }
    >
      <FormTextField
        control={control}
        name="variety"
        label={t('plant.variety')}
        placeholder={t('plant.varietyPlaceholder')}
        invalidMessage={t('plant.invalidVariety')}
        maxLength={MAXIMUM_VARIETY_LENGTH}
        autoCapitalize="words"
      />
      <ChipRow>
        {getCrop(plant.cropId).varieties.map(({ name }) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === typedVariety}
            onPress={() => setValue('variety', name)}
          />
        ))}
      </ChipRow>
      {plant.plantedOn !== null && (
        <LogDateField control={control} name="plantedOn" label={t('care:planting.date')} />
      )}
    </Sheet>
  );
}
