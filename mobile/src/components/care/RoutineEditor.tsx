import { proposeRoutine } from '@plotling/core/care/proposeRoutine';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../api/snapshot';
import { createId } from '../../device/createId';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { getTaskName } from './getTaskName';
import { RoutineTaskCard } from './RoutineTaskCard';

interface RoutineEditorProps {
  bed: Bed;
  tasks: CareTaskInput[];
  onChange: (tasks: CareTaskInput[]) => void;
}

type TaskFields = Omit<CareTaskInput, 'id'>;

/** Returns the first plant of each crop that has no task of its own. */
function findPlantsWithoutTask(bed: Bed, tasks: CareTaskInput[]): Plant[] {
  const plants = bed.plants.filter(({ id }) => !tasks.some(({ plantId }) => plantId === id));
  return plants.filter((plant) => plants.find(({ cropId }) => cropId === plant.cropId) === plant);
}

/** A card for each whole-bed task, whether on or off, and for each task of a single plant. */
export function RoutineEditor({ bed, tasks, onChange }: RoutineEditorProps): ReactElement {
  const { t } = useTranslation('care');
  const proposedTasks = proposeRoutine(bed, useClimate(), useToday());
  const plantsWithoutTask = findPlantsWithoutTask(bed, tasks);

  function addTask(fields: TaskFields): void {
    onChange([...tasks, { ...fields, id: createId() }]);
  }

  function renderCard(fields: TaskFields): ReactElement {
    const task = tasks.find(({ type, plantId }) => type === fields.type && plantId === fields.plantId);
    const plant = bed.plants.find(({ id }) => id === fields.plantId);
    return (
      <RoutineTaskCard
        key={`${fields.type}:${fields.plantId}`}
        type={fields.type}
        title={getTaskName(fields, bed)}
        subtitle={
          plant
            ? t('routine.plantTaskHint', { row: plant.cellY + 1, column: plant.cellX + 1 })
            : t(`routine.hints.${fields.type}`)
        }
        intervalDays={task?.intervalDays}
        onToggle={(isOn) => (isOn ? addTask(fields) : onChange(tasks.filter((other) => other !== task)))}
        onIntervalChange={(intervalDays) =>
          onChange(tasks.map((other) => (other === task ? { ...other, intervalDays } : other)))
        }
      />
    );
  }

  return (
    <Column gap="md">
      {proposedTasks.map(renderCard)}
      {tasks.filter(({ plantId }) => bed.plants.some(({ id }) => id === plantId)).map(renderCard)}
      {plantsWithoutTask.length > 0 && (
        <Column>
          <Text variant="labelStrong" color="textMuted">
            {t('routine.addPlantTask')}
          </Text>
          <ChipRow>
            {plantsWithoutTask.map(({ id, cropId }) => {
              const { name, feedIntervalDays } = getCrop(cropId);
              return (
                <Chip
                  key={id}
                  icon="add"
                  label={name}
                  accessibilityLabel={t('routine.addPlantTaskLabel', { crop: name })}
                  onPress={() => addTask({ type: 'feed', plantId: id, intervalDays: feedIntervalDays })}
                />
              );
            })}
          </ChipRow>
        </Column>
      )}
    </Column>
  );
}
