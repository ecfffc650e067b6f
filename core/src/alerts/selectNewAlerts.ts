import { isSameAlert, type AlertCandidate, type KnownAlert } from './alertCandidate';

const MAXIMUM_RECENT_PEST_ALERT_COUNT = 3;
const PEST_PACING_DAYS = 7;

/** A drought alert expires after a week. Until then it covers its spell, and while open it covers any spell. */
function coversDrought(alert: KnownAlert, candidate: AlertCandidate): boolean {
  if (alert.type !== 'drought' || candidate.details.type !== 'drought') return false;
  return alert.status === 'closed' ? alert.targetId === candidate.targetId : alert.status !== 'expired';
}

function isRecentPestAlert({ type, status, ageDays }: KnownAlert): boolean {
  if (type !== 'pest') return false;
  return status === 'closed' ? ageDays < PEST_PACING_DAYS : status !== 'expired';
}

/**
 * Returns the candidates to create. A mixed bed can host a dozen pests, so at most 3 pest alerts
 * are open or less than a week old, and the others follow in later weeks.
 */
export function selectNewAlerts(candidates: AlertCandidate[], knownAlerts: KnownAlert[]): AlertCandidate[] {
  const newCandidates = candidates.filter(
    (candidate) =>
      !knownAlerts.some((alert) => isSameAlert(alert, candidate) || coversDrought(alert, candidate)),
  );
  const pestQuota = Math.max(
    MAXIMUM_RECENT_PEST_ALERT_COUNT - knownAlerts.filter(isRecentPestAlert).length,
    0,
  );
  return [
    ...newCandidates.filter(({ details }) => details.type !== 'pest'),
    ...newCandidates.filter(({ details }) => details.type === 'pest').slice(0, pestQuota),
  ];
}
