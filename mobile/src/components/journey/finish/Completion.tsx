import { isStepDone, JOURNEY_STEPS } from '@plotling/core/journey/journeyProgress';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { useQueueWrite } from '../../../hooks/useQueueWrite';
import { useServices } from '../../../hooks/useRuntime';
import { Screen } from '../../layout/Screen';
import { Section } from '../../layout/Section';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { StepHeader } from '../StepHeader';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { CelebrationCard } from './CelebrationCard';
import { NextSeasonRow } from './NextSeasonRow';
import { Recap } from './Recap';
import { RotationCard } from './RotationCard';
import { useGrownCropIds } from './useGrownCropIds';

/** The last step asks for nothing, so opening it completes the journey. */
export function Completion(): ReactElement {
  const { t } = useTranslation('journey');
  const { playHaptic } = useServices();
  const { closeJourney } = useJourneyNavigation();
  const queueWrite = useQueueWrite();
  const grownCropIds = useGrownCropIds();
  const isDone = useSnapshot(({ journey }) => isStepDone(journey, 'finish'));

  const completeJourney = useEffectEvent(() => {
    if (isDone) return;
    playHaptic('success');
    void queueWrite({ type: 'updateJourney', changes: { completedStep: JOURNEY_STEPS.finish } });
  });
  useEffect(() => completeJourney(), []);

  return (
    <Screen
      header={<StepHeader stepName="finish" />}
      footer={<Button label={t('finish.done')} onPress={closeJourney} />}
      hasFooterPanel
    >
      <CelebrationCard />
      <Recap cropCount={grownCropIds.length} />
      <Section title={t('finish.nextSeason')}>
        <ListCard>
          <NextSeasonRow />
        </ListCard>
        <RotationCard grownCropIds={grownCropIds} />
      </Section>
    </Screen>
  );
}
