import {
  hasFeature,
  MINIMUM_TIER_BY_FEATURE,
  TIER_LIMITS,
  TIERS,
  type Feature,
  type LimitedResource,
  type Tier,
} from '@plotling/core/tiers/tiers';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAXIMUM_FONT_SCALE, TierTableRow } from './TierTableRow';
import { getTierName } from './tierText';

const RESOURCES = Object.keys(TIER_LIMITS) as LimitedResource[];
const FEATURES = Object.keys(MINIMUM_TIER_BY_FEATURE) as Feature[];

/** A limit, or whether a feature is included. */
type Allowance = number | boolean;

export function TierTable({ highlightedTier }: { highlightedTier: Tier }): ReactElement {
  const { t } = useTranslation('plans');
  const rows: { name: string; getAllowance: (tier: Tier) => Allowance }[] = [
    ...RESOURCES.map((resource) => ({
      name: t(`gateNames.${resource}`),
      getAllowance: (tier: Tier) => TIER_LIMITS[resource][tier],
    })),
    { name: t('table.essentials'), getAllowance: () => true },
    ...FEATURES.map((feature) => ({
      name: t(`gateNames.${feature}`),
      getAllowance: (tier: Tier) => hasFeature(tier, feature),
    })),
  ];

  function formatAllowance(allowance: Allowance): string {
    if (typeof allowance === 'boolean') return t(allowance ? 'table.included' : 'table.excluded');
    return allowance === Infinity ? t('table.unlimited') : String(allowance);
  }

  function renderAllowance(allowance: Allowance): ReactElement {
    if (allowance === true) return <Icon name="checkmark-circle" color="primary" />;
    if (allowance === false) return <Icon name="remove" color="textMuted" size={sizes.iconSmall} />;
    return (
      <Text maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} variant="labelStrong" align="center">
        {formatAllowance(allowance)}
      </Text>
    );
  }

  return (
    <Card gap="none" style={styles.card}>
      <TierTableRow
        name=""
        accessibilityLabel={TIERS.map(getTierName).join(', ')}
        highlightedTier={highlightedTier}
        renderCell={(tier) => (
          <Text
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            variant="captionStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getTierName(tier)}
          </Text>
        )}
      />
      {rows.map(({ name, getAllowance }) => (
        <Fragment key={name}>
          <Divider />
          <TierTableRow
            name={name}
            accessibilityLabel={[
              name,
              ...TIERS.map((tier) => `${getTierName(tier)}: ${formatAllowance(getAllowance(tier))}`),
            ].join('. ')}
            highlightedTier={highlightedTier}
            renderCell={(tier) => renderAllowance(getAllowance(tier))}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
});
