import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { typography } from '../../../theme/typography';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { usePlanner } from '../state/usePlanner';
import { MAXIMUM_PLANNER_FONT_SCALE } from '../useIsCompact';

const ICON_SIZE = typography.caption.fontSize;
const TEXT_PROPS = {
  variant: 'captionStrong',
  color: 'textMuted',
  maxFontSizeMultiplier: MAXIMUM_PLANNER_FONT_SCALE,
} as const;

/** The compass, the key to the leaf marker and the plant count. */
export function CanvasCaption(): ReactElement {
  const { t } = useTranslation('planner');
  const { plan, quota, growingPlantIds } = usePlanner().editor;
  const count = plan.plants.length;
  const quotaText = t(quota.usedCount === count ? 'plantQuota' : 'gardenPlantQuota', {
    count: quota.usedCount,
    limit: quota.limit,
  });

  return (
    <Row gap="md">
      <Row gap="xs">
        <Icon name="arrow-up" color="textMuted" size={ICON_SIZE} />
        <Text {...TEXT_PROPS}>{t('north')}</Text>
      </Row>
      {growingPlantIds.size > 0 && (
        <Row gap="xs">
          <Icon name="leaf" color="primary" size={ICON_SIZE} />
          <Text {...TEXT_PROPS}>{t('growing')}</Text>
        </Row>
      )}
      <Text {...TEXT_PROPS} align="right" fill>
        {Number.isFinite(quota.limit) ? quotaText : t('plantCount', { count })}
      </Text>
    </Row>
  );
}
