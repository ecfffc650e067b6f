import { TIER_LIMITS } from '@plotling/core/tiers/tiers';
import { countTierUsage } from '@plotling/core/tiers/upgradeOptions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Column } from '../ui/Column';
import { HeroCard } from '../ui/HeroCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { getTierName } from './tierText';

const RESOURCES = ['beds', 'plants'] as const;

export function PlanUsageCard({ trailing }: { trailing: ReactNode }): ReactElement {
  const { t } = useTranslation('plans');
  const tier = useSnapshot(({ user }) => user.tier);
  const usage = useSnapshot(({ beds }) => countTierUsage(beds));
  const hasLargeText = useHasLargeText();
  const MeterGroup = hasLargeText ? Column : Row;
  const meters = RESOURCES.map((resource) => ({
    name: t(`gateNames.${resource}`),
    usedCount: usage[resource],
    limit: TIER_LIMITS[resource][tier],
  }));

  return (
    <HeroCard>
      <Row wrap justify="space-between">
        <Column>
          <Text variant="eyebrow" color="onHeroMuted">
            {t('currentPlan')}
          </Text>
          <Text variant="heading" color="onHero">
            {getTierName(tier)}
          </Text>
        </Column>
        {trailing}
      </Row>
      <MeterGroup gap="lg">
        {meters.map(({ name, usedCount, limit }) => (
          <Column key={name} fill={!hasLargeText} gap="xs">
            <Text variant="labelStrong" color="onHero">
              {t(limit === Infinity ? 'usage.unlimited' : 'usage.limited', { name, usedCount, limit })}
            </Text>
            {limit !== Infinity && (
              <ProgressBar
                accessibilityLabel={name}
                progress={usedCount / limit}
                color="heroAccent"
                trackColor="heroTrack"
              />
            )}
          </Column>
        ))}
      </MeterGroup>
      {meters.some(({ usedCount, limit }) => usedCount > limit) && (
        <Text variant="label" color="onHeroMuted">
          {t('usage.overLimit')}
        </Text>
      )}
    </HeroCard>
  );
}
