import { MINIMUM_TIER_BY_FEATURE, type Feature } from '@plotling/core/tiers/tiers';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { sizes } from '../../theme/spacing';
import { getTierName } from '../plans/tierText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

interface LockedRowProps {
  feature: Feature;
  title: string;
  leading: ReactNode;
  onUpgraded?: () => void;
}

/** A list row for a feature of a higher tier. It opens the upgrade sheet. */
export function LockedRow({ feature, title, leading, onUpgraded }: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  const showUpgradeSheet = useUpgradeSheet();
  const subtitle = t('unlockWith', { tier: getTierName(MINIMUM_TIER_BY_FEATURE[feature]) });
  return (
    <Touchable
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => showUpgradeSheet({ gate: feature, onUpgraded })}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={<Icon name="lock-closed" color="textMuted" size={sizes.iconSmall} />}
      />
    </Touchable>
  );
}
