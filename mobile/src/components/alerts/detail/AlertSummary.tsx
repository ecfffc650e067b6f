import type { Alert } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { useUnits } from '../../../api/snapshot';
import { useServices } from '../../../hooks/useRuntime';
import { useToday } from '../../../hooks/useToday';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { AlertHeadline } from '../AlertHeadline';
import { formatAlertStatus } from '../formatAlertStatus';
import { getAlertHeadline } from '../getAlertHeadline';

/** A closed alert loses its tint and shows its outcome. */
export function AlertSummary({ alert }: { alert: Alert }): ReactElement {
  const today = useToday();
  const headline = getAlertHeadline([alert], useUnits(), useServices().clock.getNow());
  return (
    <Card gap="md" tone={alert.outcome ? undefined : EVENT_STYLES[alert.type].tone}>
      {alert.outcome && (
        <Row>
          <Tag icon="checkmark" label={formatAlertStatus(alert, alert.outcome, today)} />
        </Row>
      )}
      <AlertHeadline type={alert.type} {...headline} />
    </Card>
  );
}
