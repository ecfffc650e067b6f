import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useJourneyNavigation } from '../useJourneyNavigation';
import type { SpotForm } from './useSpotForm';

export function SpotFooter({ form }: { form: SpotForm }): ReactElement {
  const { t } = useTranslation(['journey', 'common']);
  const { completeStep } = useJourneyNavigation();

  if (form.result) {
    const spot = { observedSunHours: form.values.observedSunHours, sunClass: form.result.sunClass };
    return (
      <Button
        label={t('openStep.bed')}
        trailingIcon="arrow-forward"
        onPress={() => completeStep('spot', { spot })}
      />
    );
  }
  if (form.error) {
    return (
      <>
        <Banner
          tone="warning"
          icon="cloud-offline"
          message={getErrorMessage(form.error)}
          action={{ label: t('common:retry'), onPress: form.requestAssessment }}
        />
        <Button label={t('spot.useHoursOnly')} onPress={form.assessHoursOnly} />
      </>
    );
  }
  return (
    <Button
      label={t('spot.assess')}
      icon="sunny"
      isLoading={form.isAssessing}
      onPress={form.requestAssessment}
    />
  );
}
