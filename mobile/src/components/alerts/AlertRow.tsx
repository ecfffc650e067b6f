import type { Group } from '@plotling/core/alerts/alertGroups';
import type { Alert } from '@plotling/core/contracts/alerts';
import { useNavigation } from '@react-navigation/native';
import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import type { ReactElement } from 'react';
import { useUnits } from '../../api/snapshot';
import { useServices } from '../../hooks/useRuntime';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { getAlertHeadline } from './getAlertHeadline';

/** One row of a `ListCard`, which opens the first of `alerts`. */
export function AlertRow({ alerts, subtitle }: { alerts: Group<Alert>; subtitle?: string }): ReactElement {
  const navigation = useNavigation();
  const { title } = getAlertHeadline(alerts, useUnits(), useServices().clock.getNow());
  const [{ id, type }] = alerts;
  return (
    <ListRow
      title={preventQuantityBreaks(title)}
      subtitle={subtitle}
      leading={<IconTile {...EVENT_STYLES[type]} />}
      onPress={() => navigation.navigate('Alert', { alertId: id })}
    />
  );
}
