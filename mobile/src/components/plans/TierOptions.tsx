import type { Tier } from '@plotling/core/tiers/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getTierName, getTierSummary } from './tierText';

interface TierOptionsProps {
  tiers: Tier[];
  selectedTier: Tier | undefined;
  onSelect: (tier: Tier) => void;
}

export function TierOptions({ tiers, selectedTier, onSelect }: TierOptionsProps): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('title')}>
      {tiers.map((tier) => {
        const isSelected = tier === selectedTier;
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${getTierName(tier)}. ${getTierSummary(tier)}`}
            onPress={() => onSelect(tier)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color="primary"
              size={sizes.icon + spacing.xs}
            />
            <Column fill>
              <Text variant="heading">{getTierName(tier)}</Text>
              <Text variant="label" color="textMuted">
                {getTierSummary(tier)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
