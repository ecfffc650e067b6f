import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../account/ExportRow';
import { Section } from '../layout/Section';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function HelpSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Section title={t('help.title')}>
      <ListCard>
        <ListRow
          title={t('help.support')}
          subtitle={t('help.supportDescription')}
          leading={<IconTile icon="help-buoy" tone="harvest" />}
          onPress={() => navigation.navigate('Support')}
        />
        <ExportRow />
        <ListRow
          title={t('credits.title')}
          subtitle={t('credits.description')}
          leading={<IconTile icon="library" tone="warning" />}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.description')}
          leading={<IconTile icon="shield-checkmark" />}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </Section>
  );
}
