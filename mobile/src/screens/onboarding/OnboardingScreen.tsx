import type { ClimateEstimate } from '@plotling/core/contracts/climate';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SceneScreen } from '../../components/layout/SceneScreen';
import { LocationForm } from '../../components/onboarding/LocationForm';
import { Column } from '../../components/ui/Column';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';

/** The scene takes the height that the form and one error message leave free. */
const FORM_HEIGHT = 460;
const MINIMUM_SCENE_HEIGHT_RATIO = 0.22;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { height } = useWindowDimensions();

  function showZone(estimate: ClimateEstimate | null): void {
    navigation.navigate('OnboardingZone', { estimate });
  }

  return (
    <SceneScreen
      sceneHeightRatio={Math.max(1 - FORM_HEIGHT / height, MINIMUM_SCENE_HEIGHT_RATIO)}
      cornerControl={
        <IconButton
          icon="person-outline"
          accessibilityLabel={t('account')}
          onPress={() => navigation.navigate('OnboardingAccount')}
        />
      }
    >
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t('title')}
        </Text>
        <Text color="textMuted">{t('introduction')}</Text>
      </Column>
      <LocationForm onFound={showZone} onChooseZone={() => showZone(null)} />
    </SceneScreen>
  );
}
