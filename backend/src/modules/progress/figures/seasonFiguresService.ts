import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import type { Season } from '@plotling/core/contracts/seasons';
import { callAiProvider } from '../../../adapters/ai/callAiProvider';
import type { Dependencies } from '../../../dependencies';
import { requireOwnSeason } from '../../seasons/seasonAccess';
import { updateSeason } from '../../seasons/seasonRepository';
import { assertFeature } from '../../tiers/tierGuards';
import type { UserRow } from '../../users/userRepository';
import { aggregateSeasonFigures } from './seasonFiguresRepository';

async function loadSeason(
  user: UserRow,
  seasonId: string,
  { database }: Dependencies,
): Promise<{ season: Season; figures: SeasonFigures }> {
  const { season, dateRange } = await requireOwnSeason({ database, user }, seasonId);
  return { season, figures: await aggregateSeasonFigures(database, { userId: user.id, ...dateRange }) };
}

export async function getSeasonFigures(
  user: UserRow,
  seasonId: string,
  dependencies: Dependencies,
): Promise<SeasonFigures> {
  return (await loadSeason(user, seasonId, dependencies)).figures;
}

/** Replaces the season's summary. When the provider fails, the stored summary stays. */
export async function writeSeasonSummary(
  user: UserRow,
  seasonId: string,
  dependencies: Dependencies,
): Promise<Season> {
  assertFeature(user, 'seasonSummary');
  const { season, figures } = await loadSeason(user, seasonId, dependencies);
  const summary = await callAiProvider(() =>
    dependencies.aiProvider.summariseSeason({ seasonName: season.name, units: user.units, figures }),
  );
  await updateSeason(dependencies.database, season.id, { summary });
  return { ...season, summary };
}
