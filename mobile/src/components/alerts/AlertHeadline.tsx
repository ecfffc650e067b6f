import type { AlertText } from '@plotling/core/alerts/alertText';
import type { AlertType } from '@plotling/core/contracts/alerts';
import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import type { ReactElement } from 'react';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { sizes } from '../../theme/spacing';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface AlertHeadlineProps extends AlertText {
  type: AlertType;
  hasChevron?: boolean;
}

export function AlertHeadline({
  type,
  title,
  message,
  hasChevron = false,
}: AlertHeadlineProps): ReactElement {
  const { icon, tone } = EVENT_STYLES[type];
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={tone} size={sizes.iconLarge} />
      <Column fill gap="xs">
        <Text variant="heading">{preventQuantityBreaks(title)}</Text>
        <Row gap="xs">
          <Text variant="label" fill>
            {preventQuantityBreaks(message)}
          </Text>
          {hasChevron && <Icon name="chevron-forward" color={tone} size={sizes.iconSmall} />}
        </Row>
      </Column>
    </Row>
  );
}
