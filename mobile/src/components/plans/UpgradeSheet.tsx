import { countTierUsage, findUnblockingTiers } from '@plotling/core/tiers/upgradeOptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { hasGrantedTier, useBillingMutation } from '../../api/billing';
import { useSnapshot } from '../../api/snapshot';
import { useToast } from '../../hooks/useToast';
import type { UpgradeRequest } from '../../hooks/useUpgradeSheet';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CropTrio } from './CropTrio';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseResult } from './PurchaseResult';
import { TierOptions } from './TierOptions';
import { getGateMessage, getTierName } from './tierText';

/** On a shorter window, the artwork would push the second option out of view. */
const MINIMUM_HEIGHT_WITH_ARTWORK = 660;

interface UpgradeSheetProps extends UpgradeRequest {
  onHidden: () => void;
}

/** Opens when it mounts. A purchase that unblocks `onUpgraded` closes the sheet, and then calls it. */
export function UpgradeSheet({ gate, onUpgraded, onHidden }: UpgradeSheetProps): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const showToast = useToast();
  const billing = useBillingMutation();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForArtwork = height / fontScale >= MINIMUM_HEIGHT_WITH_ARTWORK;
  const currentTier = useSnapshot(({ user }) => user.tier);
  const usage = useSnapshot(({ beds }) => countTierUsage(beds));
  // The offer keeps the tier that it opened with, so that a purchase does not change it while it slides out.
  const [blockedTier] = useState(currentTier);
  const offeredTiers = findUnblockingTiers(blockedTier, gate, usage);
  const [selectedTier, setSelectedTier] = useState(offeredTiers[0]);
  const [isDismissed, setIsDismissed] = useState(false);

  const result = billing.data;
  const isUnblocked = result !== undefined && hasGrantedTier(result) && offeredTiers.includes(result.tier);
  const shouldResume = isUnblocked && onUpgraded !== undefined;
  const finalResult = result?.isFinal && !shouldResume ? result : undefined;
  const title = t(`gateTitles.${gate}`);
  const dismissSheet = (): void => setIsDismissed(true);

  function handleHidden(): void {
    onHidden();
    if (!shouldResume) return;
    showToast({ message: t('results.success.title', { tier: getTierName(result.tier) }) });
    onUpgraded();
  }

  const sheetProps = {
    isOpen: !isDismissed && !shouldResume,
    onClose: dismissSheet,
    onHidden: handleHidden,
    title,
    isHeaderHidden: true,
  };
  if (finalResult)
    return (
      <Sheet {...sheetProps} footer={<Button label={t('common:done')} onPress={dismissSheet} />}>
        <PurchaseResult result={finalResult} />
      </Sheet>
    );
  return (
    <Sheet
      {...sheetProps}
      footer={
        <PurchaseActions
          billing={billing}
          selectedTier={selectedTier}
          onSubmit={billing.mutate}
          onDismiss={dismissSheet}
        />
      }
    >
      {hasRoomForArtwork && <CropTrio />}
      <Column gap="xs">
        <Text variant={hasRoomForArtwork ? 'title' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {offeredTiers.length > 0 ? getGateMessage(gate, blockedTier) : t('planChanged')}
        </Text>
      </Column>
      <TierOptions tiers={offeredTiers} selectedTier={selectedTier} onSelect={setSelectedTier} />
    </Sheet>
  );
}
