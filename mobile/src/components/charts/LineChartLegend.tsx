import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { LineChartData } from './lineChartLayout';

/** Names each series, with its value at `selectedX`. */
export function LineChartLegend({
  data,
  selectedX,
}: {
  data: LineChartData;
  selectedX: number | undefined;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row wrap justify="center" aria-live="polite" style={styles.legend}>
      {selectedX !== undefined && <Text variant="captionStrong">{data.formatX(selectedX)}</Text>}
      {data.series.map(({ name, color, points }, index) => {
        const selectedPoint = points.find(({ x }) => x === selectedX);
        return (
          <Row key={index} gap="xs" style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {name}
            </Text>
            {selectedPoint && <Text variant="captionStrong">{data.formatY(selectedPoint.y)}</Text>}
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  entry: { maxWidth: '100%' },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
});
