import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import { Banner } from './Banner';

/** Shows why a request failed. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  return error ? <Banner tone="danger" icon="alert-circle" message={getErrorMessage(error)} /> : null;
}
