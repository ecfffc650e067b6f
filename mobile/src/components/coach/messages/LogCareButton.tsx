import type { CoachAction } from '@plotling/core/contracts/coach';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { useLogCare } from '../../../hooks/useLogCare';
import { useToday } from '../../../hooks/useToday';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Button } from '../../ui/Button';
import { Tag } from '../../ui/Tag';

/** Logs care for the targets that still exist and have not had it today. */
export function LogCareButton({
  careType,
  targets,
}: Extract<CoachAction, { type: 'logCare' }>): ReactElement | null {
  const { t } = useTranslation('coach');
  const today = useToday();
  const logCare = useLogCare();
  const beds = useSnapshot((snapshot) => snapshot.beds);

  const existingTargets = targets.flatMap((target) => {
    const bed = beds.find(({ id }) => id === target.bedId);
    const plant = bed?.plants.find(({ id }) => id === target.plantId);
    const lastDoneOn = careType === 'water' ? bed?.lastWateredOn : plant?.lastFedOn;
    return lastDoneOn === undefined ? [] : [{ ...target, lastDoneOn }];
  });
  const requests = existingTargets
    .filter(({ lastDoneOn }) => lastDoneOn !== today)
    .map(({ bedId, plantId }) => ({ bedId, plantId, type: careType }));

  if (existingTargets.length === 0) return null;
  if (requests.length === 0) return <Tag icon="checkmark" label={t(`actions.${careType}.done`)} />;
  return (
    <Button
      label={t(`actions.${careType}.label`)}
      icon={EVENT_STYLES[careType].icon}
      variant="tinted"
      isCompact
      onPress={() => logCare(...requests)}
    />
  );
}
