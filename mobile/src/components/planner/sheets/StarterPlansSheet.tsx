import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../ui/Sheet';
import { usePlanner } from '../state/usePlanner';
import { StarterPlanList } from './StarterPlanList';

export function StarterPlansSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const { editor, sheets } = usePlanner();
  const [chosenPlan, setChosenPlan] = useState<BedPlan | null>(null);

  function choosePlan(plan: BedPlan): void {
    setChosenPlan(plan);
    sheets.closeSheet();
  }

  // Applying the plan earlier would rebuild the offers while the sheet is still closing.
  function applyChosenPlan(): void {
    if (chosenPlan) editor.requestChange(chosenPlan);
    setChosenPlan(null);
  }

  return (
    <Sheet
      isOpen={sheets.sheetName === 'starterPlans'}
      onClose={sheets.closeSheet}
      onHidden={applyChosenPlan}
      title={t('starterPlans.title')}
    >
      <StarterPlanList onChoose={choosePlan} />
    </Sheet>
  );
}
