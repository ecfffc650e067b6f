import type { AlertText } from '@plotling/core/alerts/alertText';
import type { AlertType } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { sizes, spacing } from '../../theme/spacing';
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
        <Row gap="none">
          <Text variant="heading" fill>
            {title}
          </Text>
          {hasChevron && (
            <View style={styles.chevron}>
              <Icon name="chevron-forward" color={tone} size={sizes.iconSmall} />
            </View>
          )}
        </Row>
        <Text variant="label">{message}</Text>
      </Column>
    </Row>
  );
}

// The chevron reaches into the card's padding, so the title keeps one line on a narrow phone.
const styles = StyleSheet.create({ chevron: { marginRight: -spacing.sm } });
