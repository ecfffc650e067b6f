import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { shadows } from '../../theme/shadows';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/theme';
import { Column, type ColumnProps } from './Column';

const CARD_STYLE = {
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.lg,
  borderRadius: radii.card,
  borderWidth: 1,
  boxShadow: shadows.card,
};

/** With `tone`, the card takes that tone's tint. */
export function Card({ tone, gap = 'sm', style, ...props }: ColumnProps & { tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const tint = tone && colors[`${tone}Tint`];
  return (
    <Column
      gap={gap}
      style={[
        CARD_STYLE,
        { backgroundColor: tint ?? colors.surface, borderColor: tint ?? colors.border },
        style,
      ]}
      {...props}
    />
  );
}
