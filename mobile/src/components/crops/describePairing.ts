import type { Pairing } from '@plotling/core/catalogue/pairings';
import { t } from 'i18next';

/** Returns the reason for a pairing, with a caveat when it rests on tradition. */
export function describePairing({ reason, basis }: Pairing): string {
  return basis === 'tradition' ? t('neighbours.traditionalReason', { ns: 'crops', reason }) : reason;
}
