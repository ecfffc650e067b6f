import { JOURNEY_STEP_COUNT } from '@plotling/core/contracts/journey';
import { isStepDone, JOURNEY_STEP_NAMES } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { StepCard } from '../../components/journey/overview/StepCard';
import { useStepSummaries } from '../../components/journey/overview/useStepSummaries';
import { useJourneyNavigation } from '../../components/journey/useJourneyNavigation';
import { SceneScreen } from '../../components/layout/SceneScreen';
import { Column } from '../../components/ui/Column';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';

const SCENE_HEIGHT_RATIO = 0.27;

export function JourneyScreen(): ReactElement {
  const { t } = useTranslation(['journey', 'common']);
  const { closeJourney } = useJourneyNavigation();
  const summaries = useStepSummaries();
  const unfinishedSteps = useSnapshot(({ journey }) =>
    JOURNEY_STEP_NAMES.filter((stepName) => !isStepDone(journey, stepName)),
  );
  const doneCount = JOURNEY_STEP_COUNT - unfinishedSteps.length;

  function describeProgress(): string {
    if (doneCount === 0) return t('overview.notStarted');
    if (doneCount === JOURNEY_STEP_COUNT) return t('overview.complete');
    return t('overview.inProgress', { doneCount, total: JOURNEY_STEP_COUNT });
  }

  return (
    <SceneScreen
      sceneHeightRatio={SCENE_HEIGHT_RATIO}
      cornerControl={<IconButton icon="close" accessibilityLabel={t('close')} onPress={closeJourney} />}
    >
      <Column>
        <Text variant="title" role="heading">
          {t('overview.title')}
        </Text>
        <Text variant="label" color="textMuted">
          {describeProgress()}
        </Text>
      </Column>
      <Column gap="sm">
        {JOURNEY_STEP_NAMES.map((stepName) =>
          stepName === unfinishedSteps[0] ? (
            <StepCard
              key={stepName}
              stepName={stepName}
              summary={summaries[stepName] ?? t(`overview.hints.${stepName}`)}
              actionLabel={t(doneCount === 0 ? 'overview.start' : 'common:continue')}
            />
          ) : (
            <StepCard key={stepName} stepName={stepName} summary={summaries[stepName]} />
          ),
        )}
      </Column>
    </SceneScreen>
  );
}
