import { getBedTasks } from '@plotling/core/care/careSchedule';
import { proposeRoutine } from '@plotling/core/care/proposeRoutine';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import { useState } from 'react';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { createId } from '../../device/createId';
import { useDraft } from '../../hooks/useDraft';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToday } from '../../hooks/useToday';

interface RoutineDraft {
  tasks: CareTaskInput[];
  setTasks: (tasks: CareTaskInput[]) => void;
  /** Resolves to whether the routine was stored. */
  saveRoutine: () => Promise<boolean>;
}

/** Returns the saved routine of `bed`, or else the proposed one. */
function useInitialTasks(bed: Bed): CareTaskInput[] {
  const climate = useClimate();
  const today = useToday();
  const savedTasks = useSnapshot(({ careTasks }) => getBedTasks(careTasks, bed.id));
  const [proposedTasks] = useState(() =>
    proposeRoutine(bed, climate, today).map((task) => ({ ...task, id: createId() })),
  );
  if (savedTasks.length === 0) return proposedTasks;
  return savedTasks.map(({ id, plantId, type, intervalDays }) => ({ id, plantId, type, intervalDays }));
}

/** The routine of `bed` while it is edited. Unsaved edits survive navigation and a restart. */
export function useRoutineDraft(bed: Bed): RoutineDraft {
  const queueWrite = useQueueWrite();
  const initialTasks = useInitialTasks(bed);
  const [draftTasks = initialTasks, setDraftTasks] = useDraft<CareTaskInput[]>(`routine:${bed.id}`);
  // A plant can be removed while the draft exists.
  const tasks = draftTasks.filter(
    ({ plantId }) => plantId === null || bed.plants.some(({ id }) => id === plantId),
  );

  async function saveRoutine(): Promise<boolean> {
    const isStored = await queueWrite({ type: 'saveRoutine', bedId: bed.id, tasks });
    if (isStored) setDraftTasks(undefined);
    return isStored;
  }

  return { tasks, setTasks: setDraftTasks, saveRoutine };
}
