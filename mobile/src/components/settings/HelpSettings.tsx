import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../api/snapshot';
import { ExportRow } from '../account/ExportRow';
import { Section } from '../layout/Section';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { LockedRow } from './LockedRow';

export function HelpSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const hasSupport = useHasFeature('prioritySupport');
  const supportRowProps = { title: t('help.support'), leading: <IconTile icon="help-buoy" tone="harvest" /> };
  const openSupport = (): void => navigation.navigate('Support');

  return (
    <Section title={t('help.title')}>
      <ListCard>
        {hasSupport ? (
          <ListRow {...supportRowProps} subtitle={t('help.supportDescription')} onPress={openSupport} />
        ) : (
          <LockedRow {...supportRowProps} feature="prioritySupport" onUpgraded={openSupport} />
        )}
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
