import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { Icon } from '../ui/Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      color={isChecked ? 'primary' : 'textMuted'}
      size={sizes.iconLarge}
    />
  );
}
