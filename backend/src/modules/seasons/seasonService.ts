import { getHemisphere } from '@plotling/core/climate/climate';
import { getNextSeasonStartDate, getSeasonName } from '@plotling/core/seasons/seasonDates';
import type { UserTransaction } from '../users/userTransaction';
import { findSeasons, insertSeason, updateSeason } from './seasonRepository';

/** Creates the planned season unless the user has one. */
export async function planNextSeason({ database, user, today }: UserTransaction): Promise<void> {
  const lat = user.lat ?? 0;
  const startDate = getNextSeasonStartDate({ lat, lastFrostDate: user.lastFrostDate }, today);
  await insertSeason(database, {
    userId: user.id,
    name: getSeasonName(startDate, getHemisphere(lat)),
    startDate,
    status: 'planned',
  });
}

/** Renames the planned and active seasons for the user's hemisphere. */
export async function localiseSeasons({ database, user }: UserTransaction): Promise<void> {
  for (const season of await findSeasons(database, user.id)) {
    const name = getSeasonName(season.startDate, getHemisphere(user.lat ?? 0));
    if (season.status !== 'closed' && season.name !== name) await updateSeason(database, season.id, { name });
  }
}
