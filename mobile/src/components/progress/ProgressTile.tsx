import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProgressTileProps {
  eyebrow: string;
  title: string;
  status: string;
  /** From 0 to 1. Without it, the tile has no bar. */
  progress?: number;
  color?: ColorName;
  onPress: () => void;
}

export function ProgressTile({
  eyebrow,
  title,
  status,
  progress,
  color,
  onPress,
}: ProgressTileProps): ReactElement {
  return (
    <Touchable accessibilityLabel={`${eyebrow}, ${title}, ${status}`} onPress={onPress} style={styles.tile}>
      <Card gap="xs" style={styles.card}>
        <Text variant="eyebrow" color="textMuted">
          {eyebrow}
        </Text>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {progress !== undefined && (
          <ProgressBar accessibilityLabel={title} progress={progress} color={color} />
        )}
        <Text variant="captionStrong" color="textMuted">
          {status}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', flexShrink: 1 },
  card: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  title: { flexGrow: 1 },
});
