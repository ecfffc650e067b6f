import type { ReactElement } from 'react';
import { AlertDetail } from '../../components/alerts/detail/AlertDetail';
import { useRouteParams } from '../../navigation/useRouteParams';

export function AlertScreen(): ReactElement {
  const { alertId } = useRouteParams<'Alert'>();
  // A related alert replaces this route's params. The key resets the state and the scroll position.
  return <AlertDetail key={alertId} alertId={alertId} />;
}
