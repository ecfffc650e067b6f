import { createClimateDraft, toUserChanges } from '@plotling/core/climate/climateDraft';
import type { UnitSystem } from '@plotling/core/units/units';
import { useNavigation } from '@react-navigation/native';
import { getCalendars, getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProfileMutation } from '../../api/profile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ClimateEditor } from '../../components/onboarding/ClimateEditor';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { useRouteParams } from '../../navigation/useRouteParams';

function getLocaleUnits(): UnitSystem {
  return getLocales()[0].temperatureUnit === 'fahrenheit' ? 'us' : 'metric';
}

export function OnboardingZoneScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { estimate } = useRouteParams<'OnboardingZone'>();
  const profileSave = useSaveProfileMutation();
  const [units] = useState(getLocaleUnits);
  const [draft, setDraft] = useState(() => createClimateDraft(estimate));

  function openJourney(): void {
    navigation.reset({
      index: 2,
      routes: [{ name: 'Tabs' }, { name: 'Journey' }, { name: 'JourneyStep', params: { step: 1 } }],
    });
  }

  function finishOnboarding(): void {
    const timeZone = estimate?.timeZone ?? getCalendars()[0].timeZone ?? undefined;
    profileSave.mutate({ ...toUserChanges(draft), units, timeZone }, { onSuccess: openJourney });
  }

  return (
    <Screen
      header={<StackHeader title={t('resultTitle')} />}
      footer={
        <>
          <ErrorBanner error={profileSave.error} />
          <Button
            label={t('startJourney')}
            trailingIcon="arrow-forward"
            isLoading={profileSave.isPending}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <ClimateEditor draft={draft} units={units} onChange={setDraft} />
    </Screen>
  );
}
