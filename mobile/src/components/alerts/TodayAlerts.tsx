import { groupAlerts } from '@plotling/core/alerts/alertGroups';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { AlertCard } from './AlertCard';
import { AlertRow } from './AlertRow';
import { useAlertAction } from './useAlertAction';
import { useOpenAlerts } from './useOpenAlerts';

const MAXIMUM_ROW_COUNT = 2;

/** The most urgent alert in full, the next ones as rows, and a link to the rest. */
export function TodayAlerts(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { runAction, harvestSheet } = useAlertAction();
  const [urgentGroup, ...otherGroups] = groupAlerts(useOpenAlerts());
  // The link takes the last row.
  const rowGroups =
    otherGroups.length > MAXIMUM_ROW_COUNT ? otherGroups.slice(0, MAXIMUM_ROW_COUNT - 1) : otherGroups;
  const hiddenCount = otherGroups.length - rowGroups.length;

  return (
    <>
      {urgentGroup && <AlertCard alerts={urgentGroup} onAction={runAction} />}
      {rowGroups.length > 0 && (
        <ListCard>
          {rowGroups.map((alerts) => (
            <AlertRow key={alerts[0].id} alerts={alerts} />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={t('today.moreAlerts', { count: hiddenCount })}
              variant="text"
              trailingIcon="chevron-forward"
              isCompact
              onPress={() => navigation.navigate('AlertHistory')}
            />
          )}
        </ListCard>
      )}
      {harvestSheet}
    </>
  );
}
