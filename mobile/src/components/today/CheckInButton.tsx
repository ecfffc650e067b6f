import { toInstant } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from '../../api/snapshot';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { sizes } from '../../theme/spacing';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';

export function CheckInButton(): ReactElement {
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

  if (!isCheckedIn)
    return (
      <Button
        label={t('checkIn.action')}
        icon="flame"
        variant="tinted"
        tone="harvest"
        isCompact
        onPress={recordCheckIn}
      />
    );
  return (
    <Row style={styles.done}>
      <Tag label={t('checkIn.done')} icon="checkmark" />
    </Row>
  );
}

// The tag takes the button's height, so the list below does not move.
const styles = StyleSheet.create({ done: { minHeight: sizes.touchTarget } });
