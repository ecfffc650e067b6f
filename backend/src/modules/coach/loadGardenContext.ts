import { getUserClimate } from '@plotling/core/climate/climate';
import type { GardenContext } from '../../adapters/ai/coachRequest';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getZonedDate } from '../../time/timeZones';
import { findCareLogs } from '../careLogs/careLogRepository';
import { getSnapshot } from '../snapshot/snapshotService';
import { findCoachMessages } from './coachRepository';

const RECENT_CARE_LOG_COUNT = 20;
const RECENT_MESSAGE_COUNT = 8;

export async function loadGardenContext(userId: string, dependencies: Dependencies): Promise<GardenContext> {
  const { database, clock } = dependencies;
  const [{ user, beds, careTasks, alerts, forecast }, recentCareLogs, recentMessages] = await Promise.all([
    getSnapshot(userId, dependencies),
    findCareLogs(database, userId, { limit: RECENT_CARE_LOG_COUNT }, undefined),
    findCoachMessages(database, userId, { limit: RECENT_MESSAGE_COUNT }),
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
