import type { Bed } from '@plotling/core/contracts/beds';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BedStatusGrid } from './BedStatusGrid';
import { BedSummary } from './BedSummary';
import { BedTags } from './BedTags';
import { useBedStatus } from './useBedStatus';

const MAXIMUM_GRID_HEIGHT = 260;

export const BedCard = memo(function BedCard({ bed }: { bed: Bed }): ReactElement {
  const navigation = useNavigation();
  const status = useBedStatus(bed);
  return (
    <Card gap="md">
      <Touchable
        accessibilityLabel={bed.name}
        onPress={() => navigation.navigate('Bed', { bedId: bed.id })}
        style={styles.link}
      >
        <Row>
          <Column fill>
            <Text variant="heading" numberOfLines={2}>
              {bed.name}
            </Text>
            <BedSummary bed={bed} />
          </Column>
          <Icon name="chevron-forward" color="textMuted" />
        </Row>
        <BedStatusGrid bed={bed} status={status} maximumHeight={MAXIMUM_GRID_HEIGHT} />
      </Touchable>
      <BedTags status={status} />
    </Card>
  );
});

const styles = StyleSheet.create({ link: { gap: spacing.sm } });
