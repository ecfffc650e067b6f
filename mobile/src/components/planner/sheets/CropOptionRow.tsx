import type { Pairing } from '@plotling/core/catalogue/pairings';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { CropOption } from '@plotling/core/planner/cropOptions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { sizes } from '../../../theme/spacing';
import { CropTile } from '../../illustrations/CropTile';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { usePlanner } from '../state/usePlanner';

interface CropOptionRowProps {
  option: CropOption;
  /** The crop's relation to the neighbours of the cell being planted. */
  relation: Pairing['relation'] | undefined;
  onPress: () => void;
}

function describeSuitability({ outdoorWindow, canPlantNow, hasEnoughSun }: CropOption): string {
  if (!outdoorWindow) return t('planner:picker.unsuitedClimate');
  if (!hasEnoughSun) return t('planner:picker.needsSun');
  return canPlantNow
    ? t('planner:picker.plantNow')
    : t('planner:picker.plantFrom', { date: formatDate(outdoorWindow.startDate) });
}

export function CropOptionRow({ option, relation, onPress }: CropOptionRowProps): ReactElement {
  const { inspectCrop } = usePlanner().sheets;
  const { crop } = option;
  const isConflict = relation === 'antagonist';
  const detail = relation
    ? t(isConflict ? 'planner:cell.conflict' : 'planner:cell.companion')
    : t('planner:perSquare', { count: crop.plantsPerCell });

  return (
    <ListRow
      title={crop.name}
      subtitle={`${detail} · ${describeSuitability(option)}`}
      leading={<CropTile cropId={crop.id} size={sizes.tile} tone={isConflict ? 'danger' : 'primary'} />}
      trailing={
        <IconButton
          icon="information-circle-outline"
          variant="plain"
          accessibilityLabel={t('planner:selection.about', { crop: crop.pluralName })}
          onPress={() => inspectCrop(crop.id)}
        />
      }
      onPress={onPress}
    />
  );
}
