import { getCrop } from '@plotling/core/catalogue/crops';
import type { Alert } from '@plotling/core/contracts/alerts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { sizes } from '../../../theme/spacing';
import { joinDetails } from '../../care/recordText';
import { PagedListCard } from '../../garden/PagedListCard';
import { CropTile } from '../../illustrations/CropTile';
import { Section } from '../../layout/Section';
import { ListRow } from '../../ui/ListRow';

const INITIAL_ROW_COUNT = 4;

/** The alert's plants that are still in the garden. */
export function AlertPlantList({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const beds = useSnapshot((snapshot) => snapshot.beds);
  const plantIds = new Set(alert.plants.map(({ id }) => id));
  const plants = beds.flatMap((bed) =>
    bed.plants.filter(({ id }) => plantIds.has(id)).map((plant) => ({ ...plant, bedName: bed.name })),
  );
  if (plants.length === 0) return null;

  return (
    <Section title={t('detail.plants', { count: plants.length })}>
      <PagedListCard
        items={plants}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={({ id, cropId, variety, bedName }) => (
          <ListRow
            key={id}
            leading={<CropTile cropId={cropId} size={sizes.tile} />}
            title={getCrop(cropId).name}
            subtitle={joinDetails(variety, bedName)}
            onPress={() => navigation.navigate('Plant', { plantId: id })}
          />
        )}
      />
    </Section>
  );
}
