import { JOURNEY_STEP_COUNT } from '@plotling/core/contracts/journey';
import { JOURNEY_STEPS, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { StepSegments } from './StepSegments';
import { useJourneyNavigation } from './useJourneyNavigation';

export function StepHeader({ stepName }: { stepName: JourneyStepName }): ReactElement {
  const { t } = useTranslation('journey');
  const { openOverview, closeJourney } = useJourneyNavigation();
  return (
    <Row gap="md">
      <IconButton icon="chevron-back" accessibilityLabel={t('allSteps')} onPress={openOverview} />
      <Column fill gap="sm">
        <Text variant="eyebrow" color="textMuted" align="center" aria-live="polite">
          {t('stepOfTotal', { step: JOURNEY_STEPS[stepName], total: JOURNEY_STEP_COUNT })}
        </Text>
        <StepSegments openStepName={stepName} color="primary" trackColor="border" />
      </Column>
      <IconButton icon="close" accessibilityLabel={t('close')} onPress={closeJourney} />
    </Row>
  );
}
