import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { sizes } from '../../theme/spacing';
import { CropTile } from '../illustrations/CropTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { CheckMark } from './CheckMark';

interface CropChecklistProps {
  cropIds: string[];
  checkedCropIds: string[];
  onChange: (checkedCropIds: string[]) => void;
}

export function CropChecklist({ cropIds, checkedCropIds, onChange }: CropChecklistProps): ReactElement {
  return (
    <ListCard>
      {cropIds.map(getCrop).map(({ id, name }) => {
        const isChecked = checkedCropIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            accessibilityLabel={name}
            onPress={() =>
              onChange(isChecked ? checkedCropIds.filter((cropId) => cropId !== id) : [...checkedCropIds, id])
            }
          >
            <ListRow
              title={name}
              leading={<CropTile cropId={id} size={sizes.tile} />}
              trailing={<CheckMark isChecked={isChecked} />}
            />
          </Touchable>
        );
      })}
    </ListCard>
  );
}
