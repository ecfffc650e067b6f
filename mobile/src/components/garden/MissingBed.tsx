import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { EmptyState } from '../ui/EmptyState';

/** Replaces a bed's screen when the bed has been deleted, possibly on another phone. */
export function MissingBed(): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        illustration="empty-bed"
        title={t('bed.missingTitle')}
        message={t('bed.missingMessage')}
        action={{ label: t('seasons.title'), onPress: () => navigation.navigate('Seasons') }}
      />
    </Screen>
  );
}
