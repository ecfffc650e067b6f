import { AlertScreen } from '../../screens/alerts/AlertScreen';
import { AlertHistoryScreen } from '../../screens/alerts/AlertHistoryScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type AlertRoutes = {
  Alert: { alertId: string };
  AlertHistory: undefined;
};

export const ALERT_SCREENS: ScreenRegistry<AlertRoutes> = {
  Alert: () => AlertScreen,
  AlertHistory: () => AlertHistoryScreen,
};
