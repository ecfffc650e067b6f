import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/account/AccountActions';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { EmptyState } from '../../components/ui/EmptyState';

/** Lets a user who signed in with the wrong address leave before Settings is reachable. */
export function OnboardingAccountScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Screen header={<StackHeader title={t('account')} />}>
      <EmptyState illustration="empty-bed" title={t('accountTitle')} message={t('accountMessage')} />
      <ProfileCard />
      <AccountActions />
    </Screen>
  );
}
