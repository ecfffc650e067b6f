import { proposeRoutine } from '@plotling/core/care/proposeRoutine';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { createId } from '../../device/createId';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { RoutineEditor } from './RoutineEditor';

/** Edits the routine of `bed`. A bed without one starts from the proposed routine. */
export function RoutineForm({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useNavigation();
  const climate = useClimate();
  const today = useToday();
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const savedTasks = useSnapshot(({ careTasks }) => careTasks.filter(({ bedId }) => bedId === bed.id));
  const [isSaving, setIsSaving] = useState(false);
  const [tasks, setTasks] = useState<CareTaskInput[]>(() =>
    savedTasks.length > 0
      ? savedTasks.map(({ id, plantId, type, intervalDays }) => ({ id, plantId, type, intervalDays }))
      : proposeRoutine(bed, climate, today).map((task) => ({ ...task, id: createId() })),
  );

  async function saveRoutine(): Promise<void> {
    setIsSaving(true);
    if (!(await queueWrite({ type: 'saveRoutine', bedId: bed.id, tasks }))) return setIsSaving(false);
    showToast({ message: t('routine.savedToast') });
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('routine.title')} />}
      footer={<Button label={t('routine.save')} isLoading={isSaving} onPress={saveRoutine} />}
    >
      <Column>
        <Text variant="bodyStrong">{bed.name}</Text>
        <Text variant="label" color="textMuted">
          {t('routine.intro')}
        </Text>
      </Column>
      <RoutineEditor bed={bed} tasks={tasks} onChange={setTasks} />
    </Screen>
  );
}
