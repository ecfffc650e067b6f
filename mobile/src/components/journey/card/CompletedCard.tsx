import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme/spacing';
import { BadgeEmblem } from '../../progress/BadgeEmblem';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { JOURNEY_BADGE_ID } from '../stepStyles';

export function CompletedCard(): ReactElement {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title={t('card.complete')}
        subtitle={t('card.revisit')}
        leading={<BadgeEmblem badgeId={JOURNEY_BADGE_ID} size={sizes.tile} />}
        onPress={() => navigation.navigate('Journey')}
      />
    </ListCard>
  );
}
