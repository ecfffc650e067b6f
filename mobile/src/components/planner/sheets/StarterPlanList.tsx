import { listFreeCells } from '@plotling/core/planner/cells';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import { buildStarterPlan, STARTER_THEMES } from '@plotling/core/planner/starterPlans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../../device/createId';
import { useToday } from '../../../hooks/useToday';
import { useUpgradeSheet } from '../../../hooks/useUpgradeSheet';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { usePlanner } from '../state/usePlanner';
import { StarterPlanCard } from './StarterPlanCard';

export function StarterPlanList({ onChoose }: { onChoose: (plan: BedPlan) => void }): ReactElement {
  const { t } = useTranslation('planner');
  const today = useToday();
  const openUpgradeSheet = useUpgradeSheet();
  const { editor, crops } = usePlanner();
  const { plan, quota, hemisphere } = editor;
  const remainingPlantCount = quota.limit - quota.usedCount;

  if (remainingPlantCount <= 0) {
    return (
      <EmptyState
        illustration="upgrade"
        title={t('starterPlans.limitTitle')}
        message={t('starterPlans.limitMessage', { limit: quota.limit })}
        action={{ label: t('starterPlans.upgrade'), onPress: () => openUpgradeSheet({ gate: 'plants' }) }}
        isCompact
      />
    );
  }

  const request = { cropOptions: crops.allOptions, today, hemisphere, remainingPlantCount, createId };
  const offers = STARTER_THEMES.flatMap((theme) => {
    const starterPlan = buildStarterPlan(plan, theme, request);
    return starterPlan ? { theme, starterPlan } : [];
  });
  if (offers.length === 0) {
    const message = t(listFreeCells(plan).length === 0 ? 'starterPlans.bedFull' : 'starterPlans.unsuited');
    return (
      <EmptyState illustration="empty-bed" title={t('starterPlans.noneTitle')} message={message} isCompact />
    );
  }

  return (
    <>
      <Text variant="label" color="textMuted">
        {t('starterPlans.intro')}
      </Text>
      {offers.map((offer) => (
        <StarterPlanCard key={offer.theme} {...offer} onPress={() => onChoose(offer.starterPlan.layout)} />
      ))}
    </>
  );
}
