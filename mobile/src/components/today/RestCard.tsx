import { isWinter } from '@plotling/core/care/chores';
import type { LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../api/snapshot';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const ILLUSTRATION_WIDTH = 96;

/** Shown when no item of today's list is open. */
export function RestCard({ hasDoneItems, today }: { hasDoneItems: boolean; today: LocalDate }): ReactElement {
  const { t } = useTranslation('today');
  const idleState = isWinter(useClimate(), today) ? 'resting' : 'nothingDue';
  const state = hasDoneItems ? 'allDone' : idleState;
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
