import { getGrowthProgress } from '@plotling/core/care/growthProgress';
import type { Alert } from '@plotling/core/contracts/alerts';
import type { Plant } from '@plotling/core/contracts/plants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { ClearingSheet } from '../../care/ClearingSheet';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** Offers to end the mature plants of a frost alert, which would otherwise raise one on each cold night of the winter. */
export function FinishedPlantsCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const today = useToday();
  const [sheetPlants, setSheetPlants] = useState<Plant[]>([]);
  const plantIds = new Set(alert.plants.map(({ id }) => id));
  const maturePlants = useSnapshot(({ beds }) =>
    beds
      .flatMap(({ plants }) => plants)
      .filter((plant) => plantIds.has(plant.id) && getGrowthProgress(plant, today).stage === 'mature'),
  );

  return (
    <>
      {maturePlants.length > 0 && (
        <ListCard>
          <ListRow
            title={t('frost.finished.title')}
            subtitle={t('frost.finished.message')}
            leading={<IconTile icon="cut" tone="warning" />}
            onPress={() => setSheetPlants(maturePlants)}
          />
        </ListCard>
      )}
      <ClearingSheet plants={sheetPlants} onClose={() => setSheetPlants([])} />
    </>
  );
}
