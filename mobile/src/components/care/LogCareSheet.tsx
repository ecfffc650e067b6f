import { zodResolver } from '@hookform/resolvers/zod';
import { CARE_TYPES, MAXIMUM_NOTE_LENGTH, noteSchema } from '@plotling/core/contracts/care';
import type { Plant } from '@plotling/core/contracts/plants';
import { localDateSchema } from '@plotling/core/contracts/primitives';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLogCare } from '../../hooks/useLogCare';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { CareTypePicker } from './CareTypePicker';
import { LogDateField } from './LogDateField';

const careFormSchema = z.object({
  type: z.enum(CARE_TYPES),
  date: localDateSchema.nullable(),
  note: noteSchema,
  isWholeBed: z.boolean(),
});
type CareFormValues = z.infer<typeof careFormSchema>;

const EMPTY_VALUES: CareFormValues = { type: 'water', date: null, note: '', isWholeBed: false };

interface LogCareSheetProps {
  bedId: string;
  /** Omit it for care of the whole bed. */
  plant?: Plant;
  isOpen: boolean;
  onClose: () => void;
}

export function LogCareSheet({ bedId, plant, isOpen, onClose }: LogCareSheetProps): ReactElement {
  const { t } = useTranslation('care');
  const logCare = useLogCare();
  const { control, handleSubmit, formState, clearForm } = useDraftForm(
    `care:${plant?.id ?? bedId}`,
    EMPTY_VALUES,
    zodResolver(careFormSchema),
  );

  async function saveCare({ date, isWholeBed, ...fields }: CareFormValues): Promise<void> {
    const plantId = isWholeBed ? null : plant?.id;
    if (!(await logCare({ ...fields, bedId, plantId, date: date ?? undefined }))) return;
    clearForm();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('log.title')}
      footer={
        <Button label={t('log.save')} isLoading={formState.isSubmitting} onPress={handleSubmit(saveCare)} />
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => <CareTypePicker value={field.value} onChange={field.onChange} />}
      />
      <LogDateField control={control} name="date" label={t('date')} minimumDate={plant?.plantedOn} />
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t('log.notePlaceholder')}
        invalidMessage={t('invalidNote')}
        maxLength={MAXIMUM_NOTE_LENGTH}
        multiline
      />
      {plant && (
        <Controller
          control={control}
          name="isWholeBed"
          render={({ field }) => (
            <SwitchRow
              title={t('log.wholeBed')}
              subtitle={t('log.wholeBedHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Sheet>
  );
}
