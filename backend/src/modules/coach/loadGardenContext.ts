import { getUserClimate } from '@plotling/core/climate/climate';
import type { GardenContext } from '../../adapters/ai/coachRequest';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getZonedDate } from '../../time/timeZones';
import { getSnapshot } from '../snapshot/snapshotService';
import { findRecentCareLogs, findRecentMessages } from './contextRepository';

export async function loadGardenContext(userId: string, dependencies: Dependencies): Promise<GardenContext> {
  const { database, clock } = dependencies;
  const [{ user, beds, careTasks, alerts, forecast }, recentCareLogs, recentMessages] = await Promise.all([
    getSnapshot(userId, dependencies),
    findRecentCareLogs(database, userId),
    findRecentMessages(database, userId),
  ]);
  const climate = getUserClimate(user);
  if (!climate) throw new ApiError('invalid_request', 'The coach requires a user whose zone is set');
  const today = getZonedDate(clock.getNow(), user.timeZone);
  return {
    today,
    tier: user.tier,
    units: user.units,
    climate,
    forecast,
    beds,
    careTasks,
    alerts,
    recentCareLogs,
    recentMessages,
  };
}
