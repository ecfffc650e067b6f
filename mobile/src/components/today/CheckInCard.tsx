import { toInstant } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { CheckMark } from '../care/CheckMark';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function CheckInCard(): ReactElement {
  const { t } = useTranslation('today');
  const { clock, playHaptic } = useServices();
  const today = useToday();
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const isCheckedIn = useSnapshot(({ user }) => user.lastCheckIn !== null && user.lastCheckIn >= today);

  async function recordCheckIn(): Promise<void> {
    if (!(await queueWrite({ type: 'checkIn', at: toInstant(clock.getNow()) }))) return;
    playHaptic('success');
    showToast({ message: t('checkIn.toast', { xp: XP_AWARDS.checkIn }) });
  }

  return (
    <ListCard>
      <ListRow
        title={t(isCheckedIn ? 'checkIn.doneTitle' : 'checkIn.title')}
        subtitle={t(isCheckedIn ? 'checkIn.doneMessage' : 'checkIn.message')}
        leading={<IconTile icon="flame" tone="harvest" />}
        trailing={
          isCheckedIn ? (
            <CheckMark isChecked />
          ) : (
            <Button label={t('checkIn.action')} isCompact onPress={recordCheckIn} />
          )
        }
      />
    </ListCard>
  );
}
