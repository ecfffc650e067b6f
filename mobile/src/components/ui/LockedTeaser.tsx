import { MINIMUM_TIER_BY_FEATURE, type Feature } from '@plotling/core/tiers/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import type { Tone } from '../../theme/colors';
import { sizes } from '../../theme/spacing';
import { Card } from './Card';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LockedTeaserProps {
  feature: Feature;
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  onUpgraded?: () => void;
}

/** Describes a feature of a higher tier, and opens the upgrade sheet. */
export function LockedTeaser({
  feature,
  icon,
  tone,
  title,
  message,
  onUpgraded,
}: LockedTeaserProps): ReactElement {
  const { t } = useTranslation();
  const showUpgradeSheet = useUpgradeSheet();
  const unlockText = t('unlockWith', { tier: t(`tiers.${MINIMUM_TIER_BY_FEATURE[feature]}`) });
  return (
    <Touchable
      accessibilityLabel={`${title}. ${message} ${unlockText}`}
      onPress={() => showUpgradeSheet({ gate: feature, onUpgraded })}
    >
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column fill gap="xs">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="label" color="textMuted">
              {message}
            </Text>
            <Row gap="xs">
              <Icon name="lock-closed" color="primary" size={sizes.iconSmall} />
              <Text variant="labelStrong" color="primary">
                {unlockText}
              </Text>
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
