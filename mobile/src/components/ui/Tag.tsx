import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A read-only status pill. */
export function Tag({
  label,
  icon,
  tone = 'primary',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={sizes.iconSmall} />}
      <Text variant="labelStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
