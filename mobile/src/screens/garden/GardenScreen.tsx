import { checkTierLimit } from '@plotling/core/tiers/tiers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { BedCard } from '../../components/garden/BedCard';
import { BedList } from '../../components/garden/BedList';
import { GardenHeader } from '../../components/garden/GardenHeader';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';

export function GardenScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const showUpgradeSheet = useUpgradeSheet();
  const beds = useSnapshot((snapshot) => snapshot.beds);
  const tier = useSnapshot(({ user }) => user.tier);

  function addBed(): void {
    const openPlanner = (): void => navigation.navigate('BedPlanner', {});
    if (checkTierLimit(tier, 'beds', { currentCount: beds.length, nextCount: beds.length + 1 }))
      openPlanner();
    else showUpgradeSheet({ gate: 'beds', onUpgraded: openPlanner });
  }

  return (
    <Screen isScrollable={false} header={<GardenHeader onAddBed={addBed} />}>
      <BedList
        beds={beds}
        CardComponent={BedCard}
        fallback={
          <EmptyState
            illustration="empty-bed"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: addBed }}
          />
        }
      />
    </Screen>
  );
}
