import type { Badge } from '@plotling/core/contracts/badges';
import { TIERS } from '@plotling/core/tiers/tiers';
import { formatWeight } from '@plotling/core/units/units';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { BadgeEmblem } from '../BadgeEmblem';

const EMBLEM_SIZE = 136;
const TONE_BY_BADGE_TIER = { common: 'primary', rare: 'info', secret: 'harvest' } as const;

interface BadgeSheetProps {
  badge: Badge;
  isOpen: boolean;
  onClose: () => void;
}

export function BadgeSheet({ badge, isOpen, onClose }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { tier, units } = useSnapshot(({ user }) => ({ tier: user.tier, units: user.units }));
  const isLocked = badge.earnedAt === null;
  const needsUpgrade = TIERS.indexOf(tier) < TIERS.indexOf(badge.minimumPlan);
  const lockLabel = needsUpgrade
    ? t('badges.needsPlan', { plan: t(`common:tiers.${badge.minimumPlan}`) })
    : t('badges.locked');
  const formatAmount = (amount: number): string =>
    badge.unit === 'grams' ? formatWeight(amount, units) : String(amount);

  return (
    <Sheet title={badge.name} isOpen={isOpen} onClose={onClose}>
      <Column align="center" gap="md">
        <BadgeEmblem badgeId={badge.id} size={EMBLEM_SIZE} isLocked={isLocked} />
        <Text align="center">{badge.rule}</Text>
        <Row wrap justify="center">
          <Tag label={t(`badges.tiers.${badge.tier}`)} icon="ribbon" tone={TONE_BY_BADGE_TIER[badge.tier]} />
          {badge.earnedAt ? (
            <Tag
              label={t('badges.earnedOn', { date: format(badge.earnedAt, 'd MMM yyyy') })}
              icon="checkmark"
            />
          ) : (
            <Tag label={lockLabel} icon="lock-closed" tone="warning" />
          )}
        </Row>
      </Column>
      {isLocked && badge.target > 1 && (
        <Column gap="xs">
          <ProgressBar accessibilityLabel={badge.name} progress={badge.progress / badge.target} />
          <Text variant="labelStrong" color="textMuted" align="center">
            {t('fraction', { value: formatAmount(badge.progress), total: formatAmount(badge.target) })}
          </Text>
        </Column>
      )}
    </Sheet>
  );
}
