import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Logo } from '../../illustrations/Logo';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';

const LOGO_SIZE = 26;
const MINIMUM_WIDTH_FOR_AVATAR = 360;

export function CoachBubble({
  isFullWidth = false,
  children,
}: {
  isFullWidth?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row align="flex-end">
      {width / fontScale >= MINIMUM_WIDTH_FOR_AVATAR && (
        <View style={styles.avatar}>
          <Logo size={LOGO_SIZE} />
        </View>
      )}
      <Card gap="md" fill={isFullWidth} style={styles.bubble}>
        {children}
      </Card>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatar: {
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bubble: { paddingVertical: spacing.md, borderBottomLeftRadius: spacing.xs },
}));
