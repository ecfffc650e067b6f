import type { TextProps } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES, typography } from '../../theme/typography';

export function useAxisLabelProps(): Pick<TextProps, 'fontFamily' | 'fontSize' | 'fill'> {
  return {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typography.caption.fontSize,
    fill: useTheme().colors.textMuted,
  };
}
