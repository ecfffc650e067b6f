import type { Bed } from '@plotling/core/contracts/beds';
import type { CareTaskInput } from '@plotling/core/contracts/care';
import type { ReactElement } from 'react';

interface RoutineEditorProps {
  bed: Bed;
  tasks: CareTaskInput[];
  onChange: (tasks: CareTaskInput[]) => void;
}

// SCAFFOLD: editable cards for watering, feeding and pest checks.
export function RoutineEditor(_props: RoutineEditorProps): ReactElement | null {
  return null;
}
