import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Column } from './Column';

const CORNER_RATIO = 0.28;

/** A tinted square behind an icon or a drawing. */
export function Tile({
  tone,
  size,
  children,
}: {
  tone: Tone;
  size: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * CORNER_RATIO,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      {children}
    </Column>
  );
}
