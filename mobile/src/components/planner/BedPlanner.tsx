import type { Bed } from '@plotling/core/contracts/beds';
import type { ReactElement, ReactNode } from 'react';

interface BedPlannerProps {
  /** Undefined plans a new bed. */
  bedId?: string;
  /** The sun class of a new bed. */
  sunClass?: Bed['sunClass'];
  /** The journey's navigation row. Without it, the planner shows a back button. */
  header?: ReactNode;
  onSaved: (bed: Bed) => void;
}

// SCAFFOLD: the whole planner including its Screen wrapper. It keeps its draft with useDraft.
export function BedPlanner(_props: BedPlannerProps): ReactElement | null {
  return null;
}
