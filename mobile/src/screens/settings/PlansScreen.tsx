import type { Tier } from '@plotling/core/tiers/tiers';
import { getHigherTiers } from '@plotling/core/tiers/upgradeOptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBillingMutation, type BillingRequest } from '../../api/billing';
import { useSnapshot } from '../../api/snapshot';
import { CropTile } from '../../components/illustrations/CropTile';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { PlanUsageCard } from '../../components/plans/PlanUsageCard';
import { PurchaseActions } from '../../components/plans/PurchaseActions';
import { PurchaseResult } from '../../components/plans/PurchaseResult';
import { TierOptions } from '../../components/plans/TierOptions';
import { TierTable } from '../../components/plans/TierTable';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';

const CROP_ID_BY_TIER: Record<Tier, string> = { free: 'radish', grower: 'carrot', cultivator: 'tomato' };

export function PlansScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const billing = useBillingMutation();
  const currentTier = useSnapshot(({ user }) => user.tier);
  const [chosenTier, setChosenTier] = useState<Tier>();
  const [isResultOpen, setIsResultOpen] = useState(false);
  const offeredTiers = getHigherTiers(currentTier);
  const selectedTier = offeredTiers.find((tier) => tier === chosenTier) ?? offeredTiers[0];
  const closeResult = (): void => setIsResultOpen(false);

  function submitRequest(request: BillingRequest): void {
    billing.mutate(request, { onSuccess: ({ isFinal }) => setIsResultOpen(isFinal) });
  }

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<PurchaseActions billing={billing} selectedTier={selectedTier} onSubmit={submitRequest} />}
      hasFooterPanel
    >
      <PlanUsageCard trailing={<CropTile cropId={CROP_ID_BY_TIER[currentTier]} />} />
      {selectedTier && (
        <Section title={t('chooseTitle')}>
          <TierOptions tiers={offeredTiers} selectedTier={selectedTier} onSelect={setChosenTier} />
        </Section>
      )}
      <Section title={t('compareTitle')}>
        <TierTable highlightedTier={selectedTier ?? currentTier} />
        <Text variant="label" color="textMuted">
          {t('downgradeNote')}
        </Text>
      </Section>
      <Sheet
        isOpen={isResultOpen}
        onClose={closeResult}
        title={t('title')}
        isHeaderHidden
        footer={<Button label={t('common:done')} onPress={closeResult} />}
      >
        {billing.data?.isFinal && <PurchaseResult result={billing.data} />}
      </Sheet>
    </Screen>
  );
}
