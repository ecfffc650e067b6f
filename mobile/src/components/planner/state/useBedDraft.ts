import type { Bed, SunClass } from '@plotling/core/contracts/beds';
import { isSameBedInput } from '@plotling/core/planner/isSameBedInput';
import { mergeBedPlans, toBedPlan, type BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { createId } from '../../../device/createId';
import { useDraft } from '../../../hooks/useDraft';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { STARTER_BED_SIZE } from '../bedSizes';

const MAXIMUM_UNDO_COUNT = 100;

interface Revision {
  /** The stored bed on which `plan` was based. */
  base: BedPlan;
  plan: BedPlan;
}

interface PersistedDraft extends Revision {
  /** Persisted so that a save repeated after a lost response cannot create a second bed. */
  newBedId: string;
}

export interface BedDraft {
  bedId: string;
  /** The plan's name, or the stored name while that is blank. */
  bedName: string;
  /** Undefined for a new bed. */
  storedBed: Bed | undefined;
  /** The plan without the draft's changes. */
  storedPlan: BedPlan;
  plan: BedPlan;
  hasChanges: boolean;
  /** True when the stored bed has changed since the draft's last edit. */
  isMerged: boolean;
  canUndo: boolean;
  canRedo: boolean;
  changePlan: (plan: BedPlan) => void;
  /** Typing a name is not part of the undo history. */
  renameBed: (name: string) => void;
  undoChange: () => void;
  redoChange: () => void;
  clearDraft: () => void;
}

/** The unsaved plan of a bed. It is kept on disk and always shown merged with the latest stored bed. */
export function useBedDraft(bedId: string | undefined, sunClass: SunClass): BedDraft {
  const { t } = useTranslation('planner');
  const hemisphere = useHemisphere();
  const beds = useSnapshot((snapshot) => snapshot.beds);
  const [draft, setDraft] = useDraft<PersistedDraft>(`bed:${bedId ?? 'new'}`);
  const [newBedId] = useState(() => draft?.newBedId ?? createId());
  const [{ past, future }, setHistory] = useState<{ past: Revision[]; future: Revision[] }>({
    past: [],
    future: [],
  });

  const storedBed = beds.find(({ id }) => id === bedId || id === newBedId);
  const name = t('defaultName', { count: beds.length + 1 });
  const storedPlan = useMemo(
    () => toBedPlan(storedBed ?? { name, ...STARTER_BED_SIZE, sunClass, plants: [] }),
    [storedBed, name, sunClass],
  );
  const plan = useMemo(() => {
    if (!draft) return storedPlan;
    if (isSameBedInput(draft.base, storedPlan)) return draft.plan;
    return mergeBedPlans({ base: draft.base, draft: draft.plan, stored: storedPlan }, hemisphere);
  }, [draft, storedPlan, hemisphere]);
  const revision = { base: storedPlan, plan };

  function storeRevision(next: Revision): void {
    setDraft(isSameBedInput(next.base, next.plan) ? undefined : { ...next, newBedId });
  }

  function changePlan(nextPlan: BedPlan): void {
    if (isSameBedInput(plan, nextPlan)) return;
    setHistory({ past: [revision, ...past].slice(0, MAXIMUM_UNDO_COUNT), future: [] });
    storeRevision({ base: storedPlan, plan: nextPlan });
  }

  function restoreRevision(restored: Revision): void {
    storeRevision({ base: restored.base, plan: { ...restored.plan, name: plan.name } });
  }

  function undoChange(): void {
    if (!past[0]) return;
    setHistory({ past: past.slice(1), future: [revision, ...future] });
    restoreRevision(past[0]);
  }

  function redoChange(): void {
    if (!future[0]) return;
    setHistory({ past: [revision, ...past], future: future.slice(1) });
    restoreRevision(future[0]);
  }

  return {
    bedId: storedBed?.id ?? newBedId,
    bedName: plan.name.trim() || storedPlan.name,
    storedBed,
    storedPlan,
    plan,
    hasChanges: !isSameBedInput(plan, storedPlan),
    isMerged: storedBed !== undefined && draft !== undefined && plan !== draft.plan,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
    changePlan,
    renameBed: (nextName) => storeRevision({ base: storedPlan, plan: { ...plan, name: nextName } }),
    undoChange,
    redoChange,
    clearDraft: () => setDraft(undefined),
  };
}
