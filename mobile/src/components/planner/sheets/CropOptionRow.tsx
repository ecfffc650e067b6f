import { formatDate } from '@plotling/core/dates/formatDate';
import type { CropOption } from '@plotling/core/planner/cropOptions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '../../../theme/spacing';
import { CellMarker } from '../../beds/CellMarker';
import { CropTile } from '../../illustrations/CropTile';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { RELATION_MARKERS, type Relation } from '../relationMarkers';
import { usePlanner } from '../state/usePlanner';

interface CropOptionRowProps {
  option: CropOption;
  /** The crop's relation to the neighbours of the cell being planted. */
  relation: Relation | undefined;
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
  const marker = relation && RELATION_MARKERS[relation];
  const detail = relation
    ? t(`planner:picker.${relation}`)
    : t('planner:perSquare', { count: crop.plantsPerCell });

  return (
    <ListRow
      title={crop.name}
      subtitle={`${detail} · ${describeSuitability(option)}`}
      leading={
        <View>
          <CropTile cropId={crop.id} size={sizes.control} tone={marker?.tone} />
          {marker && <CellMarker {...marker} cellSize={sizes.control} />}
        </View>
      }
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
