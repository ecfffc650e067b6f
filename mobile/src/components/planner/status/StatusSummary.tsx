import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotIllustration } from '../../illustrations/SpotIllustration';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MAXIMUM_PLANNER_FONT_SCALE, useIsCompact } from '../useIsCompact';
import type { PlannerStatus } from './plannerStatus';

export const STATUS_LINE_COUNT = 3;
const ILLUSTRATION_WIDTH = 60;

export function StatusSummary({ status }: { status: PlannerStatus }): ReactElement {
  const { t } = useTranslation('planner');
  const isCompact = useIsCompact();
  const { tone, icon, illustration, title, message, issueCount = 0 } = status;

  return (
    <Row>
      <Column align="center">
        {illustration && !isCompact ? (
          <SpotIllustration name={illustration} width={ILLUSTRATION_WIDTH} />
        ) : (
          <Icon name={icon} color={tone} />
        )}
        {issueCount > 1 && (
          <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}>
            {t('issues.position', { count: issueCount })}
          </Text>
        )}
      </Column>
      <Text
        variant={isCompact ? 'caption' : 'label'}
        numberOfLines={STATUS_LINE_COUNT}
        maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}
        fill
      >
        <Text
          variant={isCompact ? 'captionStrong' : 'labelStrong'}
          maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}
        >
          {title}
        </Text>
        {`\n${message}`}
      </Text>
    </Row>
  );
}
