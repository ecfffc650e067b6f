import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { sizes } from '../../theme/spacing';
import { Tile } from '../ui/Tile';
import { CropIllustration } from './CropIllustration';

const ILLUSTRATION_RATIO = 0.76;

export function CropTile({
  cropId,
  size = sizes.control,
  tone = 'primary',
}: {
  cropId: string;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <CropIllustration cropId={cropId} size={size * ILLUSTRATION_RATIO} />
    </Tile>
  );
}
