import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { Screen, SCREEN_CONTENT_STYLE } from '../../layout/Screen';
import { StepHeader } from '../StepHeader';
import { StepIntroduction } from '../StepIntroduction';
import { STEP_STYLES } from '../stepStyles';
import { SpotFooter } from './SpotFooter';
import { SpotPhotos } from './SpotPhotos';
import { SpotResultCard } from './SpotResultCard';
import { SunHoursCard } from './SunHoursCard';
import { useSpotForm } from './useSpotForm';

export function SpotStep(): ReactElement {
  const { t } = useTranslation('journey');
  const hemisphere = useHemisphere();
  const form = useSpotForm();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToResult(): void {
    if (form.result) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen
      header={<StepHeader stepName="spot" />}
      footer={<SpotFooter form={form} />}
      hasFooterPanel
      isScrollable={false}
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        onContentSizeChange={scrollToResult}
      >
        <StepIntroduction
          title={t('spot.title')}
          illustration={STEP_STYLES.spot.illustration}
          lesson={t('spot.lesson', { direction: t(`spot.sunDirection.${hemisphere}`) })}
        />
        <SunHoursCard
          hours={form.values.observedSunHours}
          onChange={(observedSunHours) => form.changeValues({ observedSunHours })}
        />
        <SpotPhotos
          photoIdByTime={form.values.photoIdByTime}
          onChange={(photoIdByTime) => form.changeValues({ photoIdByTime })}
        />
        {form.result && <SpotResultCard result={form.result} />}
      </ScrollView>
    </Screen>
  );
}
