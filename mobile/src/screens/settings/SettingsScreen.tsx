import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../../components/account/AccountActions';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PlanUsageCard } from '../../components/plans/PlanUsageCard';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { GardenSettings } from '../../components/settings/GardenSettings';
import { HelpSettings } from '../../components/settings/HelpSettings';
import { NotificationSettings } from '../../components/settings/NotificationSettings';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { Button } from '../../components/ui/Button';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ProfileCard />
      <PlanUsageCard
        trailing={
          <Button
            label={t('seePlans')}
            variant="outlined"
            isCompact
            onPress={() => navigation.navigate('Plans')}
          />
        }
      />
      <GardenSettings />
      <DisplaySettings />
      <NotificationSettings />
      <HelpSettings />
      <AccountActions />
    </Screen>
  );
}
