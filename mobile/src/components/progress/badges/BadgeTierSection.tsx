import type { Badge } from '@plotling/core/contracts/badges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../layout/Section';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { HintRow } from '../HintRow';
import { BadgeGrid } from './BadgeGrid';
import { listEarnedBadges, listLockedBadges } from './badgeOrder';

export function BadgeTierSection({ tier, badges }: { tier: Badge['tier']; badges: Badge[] }): ReactElement {
  const { t } = useTranslation('progress');
  const earnedBadges = listEarnedBadges(badges);
  const countLabel =
    tier === 'secret'
      ? t('badges.foundCount', { count: earnedBadges.length })
      : t('fraction', { value: earnedBadges.length, total: badges.length });

  return (
    <Section
      title={t(`badges.tiers.${tier}`)}
      trailing={
        <Text variant="label" color="textMuted">
          {countLabel}
        </Text>
      }
    >
      <Card gap="lg">
        {badges.length > 0 && <BadgeGrid badges={[...earnedBadges, ...listLockedBadges(badges)]} />}
        {tier === 'secret' && <HintRow icon="help" tone="warning" message={t('badges.secretHint')} />}
      </Card>
    </Section>
  );
}
