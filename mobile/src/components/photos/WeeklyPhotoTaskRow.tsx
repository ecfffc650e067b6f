import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { sizes } from '../../theme/spacing';
import { joinDetails } from '../care/recordText';
import { CropTile } from '../illustrations/CropTile';
import { ListRow } from '../ui/ListRow';

export function WeeklyPhotoTaskRow({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const { bedName, isCropRepeated } = useSnapshot(({ beds }) => {
    const bed = beds.find(({ id }) => id === plant.bedId);
    return {
      bedName: bed?.name,
      isCropRepeated: bed?.plants.some(({ id, cropId }) => id !== plant.id && cropId === plant.cropId),
    };
  });
  const position = t('tasks.position', { row: plant.cellY + 1, column: plant.cellX + 1 });
  const award = t('common:xpAward', { amount: XP_AWARDS.weeklyPhoto });
  return (
    <ListRow
      title={getCrop(plant.cropId).name}
      subtitle={joinDetails(bedName, isCropRepeated ? position : award)}
      leading={<CropTile cropId={plant.cropId} size={sizes.tile} />}
      onPress={() => navigation.navigate('WeeklyPhoto', { plantId: plant.id })}
    />
  );
}
