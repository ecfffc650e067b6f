import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { Dependencies } from '../../dependencies';
import { requireAccount } from '../../http/authentication';
import { toVisibleAlerts } from '../alerts/toVisibleAlerts';
import { toForecast } from '../forecasts/toForecast';
import { toUser } from '../users/toUser';
import { findSnapshotRow } from './snapshotRepository';

export async function getSnapshot(userId: string, { database, clock }: Dependencies): Promise<Snapshot> {
  const {
    journey,
    seasons,
    beds,
    careTasks,
    alerts,
    forecast,
    xpEntries,
    missionTallies,
    celebrations,
    ...user
  } = requireAccount(await findSnapshotRow(database, userId));
  const now = clock.getNow();
  return {
    user: toUser(user, now),
    journey,
    seasons,
    beds,
    careTasks,
    alerts: toVisibleAlerts(user, alerts, now),
    forecast: toForecast(user, forecast, now),
    recentXpEntries: xpEntries,
    weeklyMissionTallies: missionTallies,
    celebrations: celebrations.map(({ content }) => content),
  };
}
