import { proposeRoutine } from '@plotling/core/care/proposeRoutine';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot } from '../../../api/snapshot';
import { createId } from '../../../device/createId';
import { useDraft } from '../../../hooks/useDraft';
import { useQueueWrite } from '../../../hooks/useQueueWrite';
import { useToday } from '../../../hooks/useToday';
import { RoutineEditor } from '../../care/RoutineEditor';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { StepLayout } from '../StepLayout';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { CareGuide } from './CareGuide';
import { NotificationPrompt } from './NotificationPrompt';

/** Returns the saved routine of `bed`, or else the proposed one. */
function useInitialTasks(bed: Bed): CareTaskInput[] {
  const climate = useClimate();
  const today = useToday();
  const savedTasks = useSnapshot(({ careTasks }) => careTasks.filter(({ bedId }) => bedId === bed.id));
  const [proposedTasks] = useState(() =>
    proposeRoutine(bed, climate, today).map((task) => ({ ...task, id: createId() })),
  );
  if (savedTasks.length === 0) return proposedTasks;
  return savedTasks.map(({ id, plantId, type, intervalDays }) => ({ id, plantId, type, intervalDays }));
}

export function BedRoutine({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('journey');
  const queueWrite = useQueueWrite();
  const { completeStep } = useJourneyNavigation();
  const initialTasks = useInitialTasks(bed);
  const [draftTasks = initialTasks, setDraftTasks] = useDraft<CareTaskInput[]>(`journey:routine:${bed.id}`);
  // A plant can be removed while the draft exists.
  const tasks = draftTasks.filter(
    ({ plantId }) => plantId === null || bed.plants.some(({ id }) => id === plantId),
  );

  async function saveRoutine(): Promise<void> {
    if (!(await queueWrite({ type: 'saveRoutine', bedId: bed.id, tasks }))) return;
    setDraftTasks(undefined);
    await completeStep('routine');
  }

  return (
    <StepLayout
      stepName="routine"
      lesson={t('routine.lesson')}
      footer={<Button label={t('routine.save')} trailingIcon="arrow-forward" onPress={saveRoutine} />}
    >
      <NotificationPrompt />
      <RoutineEditor bed={bed} tasks={tasks} onChange={setDraftTasks} />
      {bed.plants.every(({ status }) => status === 'planned') && (
        <Banner tone="info" icon="time" message={t('routine.startsAtPlanting')} />
      )}
      <CareGuide />
    </StepLayout>
  );
}
