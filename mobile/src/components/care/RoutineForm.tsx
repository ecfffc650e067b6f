import type { Bed } from '@plotling/core/contracts/beds';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { RoutineEditor } from './RoutineEditor';
import { useRoutineDraft } from './useRoutineDraft';

/** Edits the routine of `bed`. A bed without one starts from the proposed routine. */
export function RoutineForm({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useNavigation();
  const showToast = useToast();
  const { tasks, setTasks, saveRoutine } = useRoutineDraft(bed);
  const [isSaving, setIsSaving] = useState(false);

  async function submitRoutine(): Promise<void> {
    setIsSaving(true);
    if (!(await saveRoutine())) return setIsSaving(false);
    showToast({ message: t('routine.savedToast') });
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('routine.title')} />}
      footer={<Button label={t('routine.save')} isLoading={isSaving} onPress={submitRoutine} />}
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
