import { isLivingPlant } from '@plotling/core/care/plantCycle';
import type { Plant } from '@plotling/core/contracts/plants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantCareHistory } from '../../api/histories';
import { CareLogList } from '../care/CareLogList';
import { HarvestSection } from '../care/HarvestSection';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { PlantHealthSection } from '../photos/PlantHealthSection';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { HarvestWindowCard } from './HarvestWindowCard';
import { PlantActions } from './PlantActions';
import { PlantHeading } from './PlantHeading';
import { PlantHelpCard } from './PlantHelpCard';
import { PlantingAdviceCard } from './PlantingAdviceCard';
import { PlantMenu } from './PlantMenu';

export function PlantDetail({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('care');
  const history = usePlantCareHistory(plant);
  return (
    <Screen
      isScrollable={false}
      hasFooterPanel
      footer={isLivingPlant(plant) && <PlantActions plant={plant} />}
      header={
        <StackHeader>
          <PlantMenu plant={plant} />
        </StackHeader>
      }
    >
      <CareLogList
        history={history}
        getTargetText={({ plantId }) => (plantId === null ? t('history.wholeBed') : undefined)}
      >
        <ConnectionBanner />
        <PlantHeading plant={plant} />
        {plant.status === 'planned' && <PlantingAdviceCard plant={plant} />}
        {plant.status === 'growing' && <HarvestWindowCard plant={plant} />}
        {plant.plantedOn !== null && <PlantHealthSection plant={plant} />}
        <HarvestSection plant={plant} />
        <PlantHelpCard cropId={plant.cropId} />
      </CareLogList>
    </Screen>
  );
}
