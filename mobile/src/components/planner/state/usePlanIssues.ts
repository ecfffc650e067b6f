import { findHints } from '@plotling/core/planner/findHints';
import { useMemo } from 'react';
import { useSeasonBedsQuery } from '../../../api/seasons';
import { useSnapshot, useUnits } from '../../../api/snapshot';
import { describeIssues, type PlanIssue } from '../status/describeIssues';
import type { PlanEditor } from './usePlanEditor';

/** The plan's conflicts and hints. Rotation hints appear once last season's beds have loaded. */
export function usePlanIssues({ bedId, plan, hemisphere, growingPlantIds }: PlanEditor): PlanIssue[] {
  const units = useUnits();
  const lastSeasonId = useSnapshot(({ seasons }) => seasons.find(({ status }) => status === 'closed')?.id);
  const previousBed = useSeasonBedsQuery(lastSeasonId).data?.find(({ id }) => id === bedId);

  return useMemo(() => {
    const hints = findHints(plan, { hemisphere, previousPlants: previousBed?.plants ?? [] });
    return describeIssues(plan, hints, { hemisphere, units, growingPlantIds });
  }, [plan, hemisphere, previousBed, units, growingPlantIds]);
}
