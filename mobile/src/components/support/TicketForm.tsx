import { zodResolver } from '@hookform/resolvers/zod';
import { MAXIMUM_TICKET_LENGTH, ticketInputSchema } from '@plotling/core/contracts/tickets';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendTicketMutation } from '../../api/tickets';
import { createId } from '../../device/createId';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const EMPTY_VALUES = { id: '', text: '' };

function describeInvalidText(text: string, t: TFunction<'support'>): string {
  const { length } = text.trim();
  if (length === 0) return t('messageEmpty');
  if (length > MAXIMUM_TICKET_LENGTH) return t('messageTooLong', { maximum: MAXIMUM_TICKET_LENGTH, length });
  return t('messageUnreadable');
}

export function TicketForm(): ReactElement {
  const { t } = useTranslation('support');
  const showToast = useToast();
  const { control, handleSubmit, setValue, clearForm } = useDraftForm(
    'ticket',
    EMPTY_VALUES,
    zodResolver(ticketInputSchema),
  );
  const text = useWatch({ control, name: 'text' });
  const submission = useSendTicketMutation(() => {
    clearForm();
    showToast({ message: t('sent') });
  });

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="help-buoy" tone="harvest" />
        <Column fill>
          <Text variant="bodyStrong">{t('introTitle')}</Text>
          <Text variant="label" color="textMuted">
            {t('introMessage')}
          </Text>
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="text"
        label={t('messageLabel')}
        placeholder={t('messagePlaceholder')}
        invalidMessage={describeInvalidText(text, t)}
        multiline
        readOnly={submission.isPending}
        // A retry keeps its id and is stored once. Edited text gets a new id, so it is never taken for a retry.
        onChangeText={() => setValue('id', createId())}
      />
      <Text variant="caption" color="textMuted">
        {t('sharedDetails')}
      </Text>
      <ErrorBanner error={submission.error} />
      <Button
        label={t('send')}
        isLoading={submission.isPending}
        onPress={handleSubmit((input) => submission.mutate(input))}
      />
    </Card>
  );
}
