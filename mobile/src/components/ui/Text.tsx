import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { MAXIMUM_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';

const MAXIMUM_HEADING_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAXIMUM_HEADING_FONT_SCALE : MAXIMUM_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
