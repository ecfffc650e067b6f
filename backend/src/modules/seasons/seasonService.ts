import { getHemisphere } from '@plotling/core/climate/climate';
import type { Bed } from '@plotling/core/contracts/beds';
import type { Season } from '@plotling/core/contracts/seasons';
import { addLocalDays } from '@plotling/core/dates/localDate';
import {
  getLocalisedSeasonName,
  getNextSeasonStartDate,
  getSeasonName,
  getSuccessorSeason,
} from '@plotling/core/seasons/seasonDates';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { findBedsInDateRange, moveBedsToSeason } from '../beds/bedRepository';
import { publishGardenEvent } from '../events/publishGardenEvent';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction, type UserTransaction } from '../users/userTransaction';
import { requireOwnSeason } from './seasonAccess';
import { findSeasons, getActiveSeason, insertSeason, updateSeason } from './seasonRepository';

export function listSeasons(user: UserRow, { database }: Dependencies): Promise<Season[]> {
  return findSeasons(database, user.id);
}

/** Returns each bed with every plant that grew in it during the season, so a cell can hold several. */
export async function listSeasonBeds(
  user: UserRow,
  seasonId: string,
  { database }: Dependencies,
): Promise<Bed[]> {
  const { dateRange } = await requireOwnSeason({ database, user }, seasonId);
  const beds = await findBedsInDateRange(database, user.id, dateRange);
  return beds.filter(({ plants }) => plants.length > 0);
}

/** Creates the planned season, unless the user has one or has already started next year's. */
export async function planNextSeason({ database, user, today }: UserTransaction): Promise<void> {
  const lat = user.lat ?? 0;
  const startDate = getNextSeasonStartDate({ lat, lastFrostDate: user.lastFrostDate }, today);
  const name = getSeasonName(startDate, getHemisphere(lat));
  if ((await getActiveSeason(database, user.id)).name === name) return;
  await insertSeason(database, { userId: user.id, name, startDate, status: 'planned' });
}

/** Closes `previousSeasonId`, activates its successor and returns all seasons. A repeat changes nothing. */
export function startNextSeason(
  user: UserRow,
  previousSeasonId: string,
  dependencies: Dependencies,
): Promise<Season[]> {
  return runUserTransaction(user, dependencies, async (transaction) => {
    const { database, today } = transaction;
    const { season: previousSeason } = await requireOwnSeason(transaction, previousSeasonId);
    const seasons = await findSeasons(database, user.id);
    if (previousSeason.status === 'closed') return seasons;

    const successor = getSuccessorSeason(previousSeason, today, getHemisphere(user.lat ?? 0));
    if (previousSeason.status === 'planned' || !successor) {
      throw new ApiError(
        'conflict',
        `Season ${previousSeason.name} cannot close on ${today}, because it is planned or its year has not begun`,
      );
    }

    await updateSeason(database, previousSeasonId, {
      status: 'closed',
      endDate: addLocalDays(successor.startDate, -1),
    });
    const plannedSeason = seasons.find(({ status }) => status === 'planned');
    if (plannedSeason) await updateSeason(database, plannedSeason.id, { ...successor, status: 'active' });
    else await insertSeason(database, { ...successor, userId: user.id, status: 'active' });

    await moveBedsToSeason(database, user.id, (await getActiveSeason(database, user.id)).id);
    await publishGardenEvent(transaction, { type: 'seasonStarted' });
    return findSeasons(database, user.id);
  });
}

/** Renames the planned and active seasons for the user's hemisphere. */
export async function localiseSeasons({ database, user }: UserTransaction): Promise<void> {
  for (const season of await findSeasons(database, user.id)) {
    const name = getLocalisedSeasonName(season, getHemisphere(user.lat ?? 0));
    if (season.status !== 'closed' && season.name !== name) await updateSeason(database, season.id, { name });
  }
}
