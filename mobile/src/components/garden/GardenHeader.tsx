import { TIER_LIMITS } from '@plotling/core/tiers/tiers';
import { countTierUsage } from '@plotling/core/tiers/upgradeOptions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useActiveSeason } from '../../hooks/useActiveSeason';
import { TabHeader } from '../layout/TabHeader';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

export function GardenHeader({ onAddBed }: { onAddBed: () => void }): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const navigation = useNavigation();
  const { name } = useActiveSeason();
  const count = useSnapshot(({ beds }) => countTierUsage(beds).plants);
  const limit = useSnapshot(({ user }) => TIER_LIMITS.plants[user.tier]);
  const season = t('season', { name });
  const isWithinFiniteLimit = Number.isFinite(limit) && count <= limit;

  return (
    <TabHeader
      title={t('common:tabs.Garden')}
      eyebrow={
        isWithinFiniteLimit ? t('limitedEyebrow', { season, count, limit }) : t('eyebrow', { season, count })
      }
    >
      <Chip icon="albums-outline" label={t('seasons.title')} onPress={() => navigation.navigate('Seasons')} />
      <IconButton icon="add" variant="filled" accessibilityLabel={t('addBed')} onPress={onAddBed} />
    </TabHeader>
  );
}
