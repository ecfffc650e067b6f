import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StepLayout } from '../StepLayout';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { SpotPhotos } from './SpotPhotos';
import { SpotResultCard } from './SpotResultCard';
import { SunHoursCard } from './SunHoursCard';
import { useSpotForm } from './useSpotForm';

export function SpotStep(): ReactElement {
  const { t } = useTranslation(['journey', 'common']);
  const { completeStep } = useJourneyNavigation();
  const hemisphere = useHemisphere();
  const form = useSpotForm();
  const { observedSunHours } = form.values;

  function renderFooter(): ReactElement {
    if (form.result) {
      const spot = { observedSunHours, sunClass: form.result.sunClass };
      return (
        <>
          <SpotResultCard result={form.result} />
          <Button
            label={t('openStep.bed')}
            trailingIcon="arrow-forward"
            onPress={() => completeStep('spot', { spot })}
          />
        </>
      );
    }
    if (form.error) {
      const retryAction = { label: t('common:retry'), onPress: form.requestAssessment };
      return (
        <>
          <Banner
            tone="warning"
            icon="cloud-offline"
            message={getErrorMessage(form.error)}
            action={retryAction}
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

  return (
    <StepLayout
      stepName="spot"
      title={t('spot.title')}
      lesson={t('spot.lesson', { direction: t(`spot.sunDirection.${hemisphere}`) })}
      footer={renderFooter()}
    >
      <SunHoursCard
        hours={observedSunHours}
        onChange={(hours) => form.changeValues({ observedSunHours: hours })}
      />
      <SpotPhotos
        photoIdByTime={form.values.photoIdByTime}
        onChange={(photoIdByTime) => form.changeValues({ photoIdByTime })}
      />
    </StepLayout>
  );
}
