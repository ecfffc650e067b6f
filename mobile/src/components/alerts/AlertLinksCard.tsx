import { FEATURE_BY_ALERT_TYPE, hasAlertType } from '@plotling/core/alerts/alertAccess';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../api/pushes';
import { useSnapshot } from '../../api/snapshot';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** The alert type that advertises each paid tier, lowest tier first. */
const TEASER_TYPES = ['drought', 'frost'] as const;

/** Today's last card: the notification prompt, one teaser row for the locked alert types, and the alert history. */
export function AlertLinksCard(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const showUpgradeSheet = useUpgradeSheet();
  const { permission, requestPermission } = useNotificationPermission();
  const tier = useSnapshot(({ user }) => user.tier);
  const lockedType = TEASER_TYPES.find((type) => !hasAlertType(tier, type));

  return (
    <ListCard>
      {tier !== 'free' && permission === 'undetermined' && (
        <ListRow
          title={t('today.notifications.title')}
          subtitle={t('today.notifications.message')}
          leading={<IconTile icon="notifications" />}
          onPress={requestPermission}
        />
      )}
      {lockedType && (
        <ListRow
          title={t(`today.teasers.${lockedType}.title`)}
          subtitle={t(`today.teasers.${lockedType}.message`)}
          leading={<IconTile icon="lock-closed" tone="info" />}
          onPress={() => showUpgradeSheet({ gate: FEATURE_BY_ALERT_TYPE[lockedType] })}
        />
      )}
      <Button
        label={t('today.history')}
        icon="time-outline"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('AlertHistory')}
      />
    </ListCard>
  );
}
