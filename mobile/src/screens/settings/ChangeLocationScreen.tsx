import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { LocationForm } from '../../components/onboarding/LocationForm';
import { Column } from '../../components/ui/Column';
import { Text } from '../../components/ui/Text';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';

const ILLUSTRATION_WIDTH = 240;

export function ChangeLocationScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  return (
    <Screen header={<StackHeader title={t('garden.location')} />}>
      <Column gap="sm" align="center">
        {!isKeyboardOpen && <SpotIllustration name="location" width={ILLUSTRATION_WIDTH} />}
        <Text color="textMuted" align="center">
          {t('garden.locationExplanation')}
        </Text>
      </Column>
      <LocationForm
        onFound={(newEstimate) => navigation.navigate('EditClimate', { newEstimate })}
        onChooseZone={() => navigation.navigate('EditClimate', {})}
      />
    </Screen>
  );
}
