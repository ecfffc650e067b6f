import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '../../theme/motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It requires a label and shows the pressed and disabled states. */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      aria-label={accessibilityLabel}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: motion.pressedOpacity },
        disabled && { opacity: motion.disabledOpacity },
      ]}
      {...props}
    />
  );
}
