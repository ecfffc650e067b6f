import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { sizes } from '../../theme/spacing';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

export function IconTile({
  icon,
  tone = 'primary',
  size = sizes.tile,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size / 2} />
    </Tile>
  );
}
