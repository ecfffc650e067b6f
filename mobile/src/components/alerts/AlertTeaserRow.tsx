import { FEATURE_BY_ALERT_TYPE, hasAlertType } from '@plotling/core/alerts/alertAccess';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useUpgradeSheet } from '../../hooks/useUpgradeSheet';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { PermissionBanner } from './PermissionBanner';

/** The alert type that advertises each paid tier, lowest tier first. */
const TEASER_TYPES = ['drought', 'frost'] as const;

/** Today's one compact row for locked alert types and the alert history. */
export function AlertTeaserRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const showUpgradeSheet = useUpgradeSheet();
  const lockedType = useSnapshot(({ user }) => TEASER_TYPES.find((type) => !hasAlertType(user.tier, type)));
  const openHistory = (): void => navigation.navigate('AlertHistory');

  return (
    <>
      <PermissionBanner />
      <ListCard>
        {lockedType ? (
          <ListRow
            title={t(`today.teasers.${lockedType}.title`)}
            subtitle={t(`today.teasers.${lockedType}.message`)}
            leading={<IconTile icon="lock-closed" tone="info" />}
            trailing={
              <IconButton icon="time-outline" accessibilityLabel={t('today.history')} onPress={openHistory} />
            }
            onPress={() => showUpgradeSheet({ gate: FEATURE_BY_ALERT_TYPE[lockedType] })}
          />
        ) : (
          <ListRow title={t('today.history')} leading={<IconTile icon="time" />} onPress={openHistory} />
        )}
      </ListCard>
    </>
  );
}
