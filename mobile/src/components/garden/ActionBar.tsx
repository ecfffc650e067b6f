import type { ReactElement } from 'react';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Action {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

/** A screen's main actions side by side. The first is the primary one. */
export function ActionBar({ actions }: { actions: Action[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {actions.map(({ label, icon, onPress }, index) => {
        const color = index === 0 ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={label}
            accessibilityLabel={label}
            onPress={() => onPress()}
            style={[styles.action, index === 0 && styles.primary]}
          >
            <Icon name={icon} color={color} />
            <Text variant="labelStrong" color={color} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
