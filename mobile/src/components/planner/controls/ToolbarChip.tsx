import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MAXIMUM_PLANNER_FONT_SCALE } from '../useIsCompact';

interface ToolbarChipProps {
  icon: IconName;
  /** Without it, the chip shows only its icon. */
  label?: string;
  accessibilityLabel: string;
  /** Without it, the chip is outlined. */
  tone?: Tone;
  onPress: () => void;
}

export function ToolbarChip({
  icon,
  label,
  accessibilityLabel,
  tone,
  onPress,
}: ToolbarChipProps): ReactElement {
  const { colors } = useTheme();
  const tint = tone && colors[`${tone}Tint`];
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, { backgroundColor: tint ?? colors.surface, borderColor: tint ?? colors.border }]}
      >
        <Icon name={icon} color={tone} size={sizes.iconSmall} />
        {label ? (
          <Text
            variant="labelStrong"
            color={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}
          >
            {label}
          </Text>
        ) : null}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.tabBar,
    borderWidth: 1,
  },
});
