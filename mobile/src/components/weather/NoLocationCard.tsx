import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** A user who chose only a zone has no coordinates, and so no forecast. */
export function NoLocationCard(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="location" tone="info" />}
        title={t('weather.noLocation')}
        subtitle={t('weather.noLocationMessage')}
        onPress={() => navigation.navigate('ChangeLocation')}
      />
    </ListCard>
  );
}
