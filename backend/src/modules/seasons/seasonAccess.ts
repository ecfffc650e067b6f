import type { Season } from '@plotling/core/contracts/seasons';
import type { DateRange } from '@plotling/core/dates/localDate';
import { getSeasonDateRange } from '@plotling/core/seasons/seasonDates';
import { requireRecord } from '../../http/apiError';
import type { UserTransaction } from '../users/userTransaction';
import { findSeasons } from './seasonRepository';

/** A record belongs to the season when its date is in `dateRange`. */
export async function requireOwnSeason(
  { database, user }: Pick<UserTransaction, 'database' | 'user'>,
  seasonId: string,
): Promise<{ season: Season; dateRange: DateRange }> {
  const seasons = await findSeasons(database, user.id);
  const season = requireRecord(
    seasons.find(({ id }) => id === seasonId),
    'Season',
    seasonId,
  );
  return { season, dateRange: getSeasonDateRange(season, seasons) };
}
