import type { Bed } from '@plotling/core/contracts/beds';
import { getBedTasks } from '@plotling/core/care/careSchedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { getTaskName } from '../care/getTaskName';
import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PagedListCard } from './PagedListCard';

const INITIAL_ROW_COUNT = 4;

export function BedRoutineSection({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation(['garden', 'care']);
  const navigation = useNavigation();
  const tasks = useSnapshot(({ careTasks }) => getBedTasks(careTasks, bed.id));

  function openRoutine(): void {
    navigation.navigate('Routine', { bedId: bed.id });
  }

  if (tasks.length === 0) {
    return (
      <ListCard>
        <ListRow
          title={t('bed.noRoutineTitle')}
          subtitle={t('bed.noRoutineMessage')}
          leading={<IconTile icon="repeat" />}
          onPress={openRoutine}
        />
      </ListCard>
    );
  }
  return (
    <Section
      title={t('care:routine.title')}
      trailing={
        <Button
          label={t('bed.editRoutine')}
          accessibilityLabel={t('bed.editRoutineLabel')}
          variant="text"
          isCompact
          onPress={openRoutine}
        />
      }
    >
      <PagedListCard
        items={tasks}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(task) => (
          <ListRow
            key={task.id}
            title={getTaskName(task, bed)}
            value={t('care:interval', { count: task.intervalDays })}
            leading={<IconTile {...EVENT_STYLES[task.type]} />}
          />
        )}
      />
    </Section>
  );
}
