import type { Alert, AlertType } from '../contracts/alerts';
import { hasFeature, type Feature, type Tier } from '../tiers/tiers';

export const FEATURE_BY_ALERT_TYPE = {
  frost: 'frostAlerts',
  drought: 'droughtAlerts',
  harvest: 'harvestPredictions',
  pest: 'pestAlerts',
  fertiliser: 'fertiliserAlerts',
  anomaly: 'anomalyAlerts',
} as const satisfies Record<AlertType, Feature>;

export function hasAlertType(tier: Tier, alertType: AlertType): boolean {
  return hasFeature(tier, FEATURE_BY_ALERT_TYPE[alertType]);
}

export function isAlertExpired({ expiresAt }: Pick<Alert, 'expiresAt'>, now: Date): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= now.getTime();
}
