import { findCompanions } from '@plotling/core/planner/neighbourPairs';
import { formatBedSize } from '@plotling/core/units/units';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/errorMessages';
import { useUnits } from '../../../api/snapshot';
import { STARTER_BED_SIZE } from '../bedSizes';
import { usePlanner } from '../state/usePlanner';
import type { PlannerStatus } from './plannerStatus';

/** Returns the most urgent thing to say about the plan. */
export function usePlanStatus(): PlannerStatus {
  const { t } = useTranslation('planner');
  const units = useUnits();
  const { editor, arranging, issues, saving, sheets } = usePlanner();
  const { outcome } = arranging;
  const [issue] = issues;

  if (saving.error) {
    return {
      tone: 'danger',
      icon: 'alert-circle',
      title: t('status.notSavedTitle'),
      message: getErrorMessage(saving.error),
    };
  }
  if (outcome) {
    const message = t(`status.${outcome}Message`, { side: editor.hemisphere });
    const tone = outcome === 'arranged' ? 'primary' : 'info';
    return { tone, icon: 'sparkles', title: t(`status.${outcome}Title`), message };
  }
  if (editor.isMerged) {
    return { tone: 'info', icon: 'sync', title: t('status.mergedTitle'), message: t('status.mergedMessage') };
  }
  if (issue) {
    const action = {
      label: t('issues.fixIt'),
      onPress: () => arranging.fixOneConflict(issue.fixableConflicts),
    };
    return {
      ...issue,
      issueCount: issues.length,
      action: issue.fixableConflicts.length > 0 ? action : undefined,
    };
  }
  if (editor.plan.plants.length === 0) {
    return {
      tone: 'primary',
      icon: 'hand-left',
      illustration: 'step-design',
      title: t('status.emptyTitle'),
      message: t('status.emptyMessage', { size: formatBedSize(STARTER_BED_SIZE, units) }),
      action: { label: t('status.tips'), onPress: () => sheets.openSheet('advice') },
    };
  }
  const count = findCompanions(editor.plan).length;
  const message = count > 0 ? t('status.companions', { count }) : t('status.soundMessage');
  return { tone: 'primary', icon: 'checkmark-circle', title: t('status.soundTitle'), message };
}
