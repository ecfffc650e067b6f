import type { ReactElement } from 'react';
import { Column, type ColumnProps } from './Column';

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
