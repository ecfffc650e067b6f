import { getCrop } from '@plotling/core/catalogue/crops';
import type { Bed } from '@plotling/core/contracts/beds';
import type { CareLog } from '@plotling/core/contracts/care';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBedCareHistory } from '../../api/histories';
import { CareLogList } from '../care/CareLogList';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { Card } from '../ui/Card';
import { BedActions } from './BedActions';
import { BedMenu } from './BedMenu';
import { BedPlantsSection } from './BedPlantsSection';
import { BedRoutineSection } from './BedRoutineSection';
import { BedStatusGrid } from './BedStatusGrid';
import { BedSummary } from './BedSummary';
import { BedTags } from './BedTags';
import { useBedStatus } from './useBedStatus';

const MAXIMUM_GRID_HEIGHT = 560;

export function BedDetail({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useNavigation();
  const status = useBedStatus(bed);
  const history = useBedCareHistory(bed.id);

  function getPlantName({ plantId }: CareLog): string | undefined {
    if (plantId === null) return undefined;
    const plant = bed.plants.find(({ id }) => id === plantId);
    return plant ? getCrop(plant.cropId).name : t('history.earlierPlant');
  }

  return (
    <Screen
      isScrollable={false}
      hasFooterPanel
      footer={<BedActions bedId={bed.id} />}
      header={
        <StackHeader title={bed.name}>
          <BedMenu bed={bed} />
        </StackHeader>
      }
    >
      <CareLogList history={history} getTargetText={getPlantName}>
        <ConnectionBanner />
        <Card gap="md">
          <BedSummary bed={bed} />
          <BedStatusGrid
            bed={bed}
            status={status}
            maximumHeight={MAXIMUM_GRID_HEIGHT}
            onPlantPress={(plantId) => navigation.navigate('Plant', { plantId })}
          />
          <BedTags status={status} />
        </Card>
        <BedPlantsSection bed={bed} />
        <BedRoutineSection bed={bed} />
      </CareLogList>
    </Screen>
  );
}
