import { isWinter } from '@plotling/core/care/winter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ILLUSTRATION_WIDTH = 80;

/** Shown when no item of today's list is open. */
export function NothingDueCard({
  hasDoneItems,
  hasAlerts,
}: {
  hasDoneItems: boolean;
  hasAlerts: boolean;
}): ReactElement {
  const { t } = useTranslation('today');
  const isResting = isWinter(useClimate(), useToday());

  function chooseState(): 'onlyAlerts' | 'allDone' | 'resting' | 'nothingDue' {
    if (hasAlerts) return 'onlyAlerts';
    if (hasDoneItems) return 'allDone';
    return isResting ? 'resting' : 'nothingDue';
  }

  const state = chooseState();
  return (
    <Card>
      <Row gap="md">
        <SpotIllustration
          name={state === 'resting' ? 'winter-rest' : 'all-done'}
          width={ILLUSTRATION_WIDTH}
        />
        <Column fill>
          <Text variant="bodyStrong">{t(`${state}.title`)}</Text>
          <Text variant="label" color="textMuted">
            {t(`${state}.message`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
