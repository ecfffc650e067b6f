import { zodResolver } from '@hookform/resolvers/zod';
import { bedInputSchema, MAXIMUM_BED_NAME_LENGTH, type Bed } from '@plotling/core/contracts/beds';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSaveBedMutation } from '../../api/beds';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const renameFormSchema = z.object({ name: bedInputSchema.shape.name });

export function RenameBedSheet({
  bed,
  isOpen,
  onClose,
}: {
  bed: Bed;
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const mutation = useSaveBedMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    values: { name: bed.name },
  });
  const submitName = handleSubmit(({ name }) =>
    mutation.mutate({ bedId: bed.id, input: { ...bed, name } }, { onSuccess: onClose }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={mutation.reset}
      title={t('bed.renameTitle')}
      footer={<Button label={t('common:save')} isLoading={mutation.isPending} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('bed.name')}
        invalidMessage={t('bed.invalidName')}
        maxLength={MAXIMUM_BED_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
      <ErrorBanner error={mutation.error} />
    </Sheet>
  );
}
