import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { CropTile } from '../illustrations/CropTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { CheckMark } from './CheckMark';

interface CropCheckRowProps {
  cropId: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CropCheckRow({ cropId, isChecked, onPress }: CropCheckRowProps): ReactElement {
  const { name } = getCrop(cropId);
  return (
    <Touchable role="checkbox" aria-checked={isChecked} accessibilityLabel={name} onPress={onPress}>
      <ListRow
        title={name}
        leading={<CropTile cropId={cropId} size={sizes.tile} />}
        trailing={<CheckMark isChecked={isChecked} />}
      />
    </Touchable>
  );
}
