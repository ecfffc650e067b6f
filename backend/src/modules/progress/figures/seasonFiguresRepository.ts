import type { CareType } from '@plotling/core/contracts/care';
import type { CropFigures, SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import type { DateRange } from '@plotling/core/dates/localDate';
import { and, between, count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { getSingleRow } from '../../../database/rows';
import { careLogs, harvests, plantPhotos, plants } from '../../../database/schema';

interface SeasonScope extends DateRange {
  userId: string;
}

function matchScope(table: { userId: Column; localDate: Column }, scope: SeasonScope): SQL | undefined {
  return and(eq(table.userId, scope.userId), between(table.localDate, scope.startDate, scope.endDate));
}

/** Sums are cast to float8, which cannot overflow and which the driver reads as a number. */
async function aggregateCrops(database: Database, scope: SeasonScope): Promise<CropFigures[]> {
  const { userId, startDate, endDate } = scope;
  const { rows } = await database.execute<CropFigures>(sql`
    with yields as (
      select plant_id, sum(weight_g) as weight_g, sum(count) as item_count, count(*) as harvest_count
      from harvests where ${matchScope(harvests, scope)} group by plant_id
    ), scores as (
      select plant_id, sum(score) as score_sum, count(*) as photo_count, count(*) filter (where anomaly) as anomaly_count
      from plant_photos where ${matchScope(plantPhotos, scope)} group by plant_id
    )
    select
      crop_id as "cropId",
      count(*)::int as "plantCount",
      count(*) filter (where status = 'removed' and last_harvest_on is null and ended_on <= ${endDate})::int as "lostPlantCount",
      coalesce(sum(weight_g), 0)::float8 as "weightG",
      coalesce(sum(item_count), 0)::float8 as "itemCount",
      coalesce(sum(harvest_count), 0)::int as "harvestCount",
      coalesce(sum(photo_count), 0)::int as "photoCount",
      coalesce(sum(anomaly_count), 0)::int as "anomalyCount",
      round(sum(score_sum) / sum(photo_count), 1)::float8 as "meanScore"
    from plants
    left join yields on yields.plant_id = plants.id
    left join scores on scores.plant_id = plants.id
    where user_id = ${userId} and (
      (planted_on <= ${endDate} and (ended_on is null or ended_on >= ${startDate}))
      or harvest_count > 0 or photo_count > 0)
    group by crop_id
    order by "weightG" desc, "itemCount" desc, crop_id`);
  return rows;
}

function aggregateHarvestMonths(
  database: Database,
  scope: SeasonScope,
): Promise<SeasonFigures['harvestMonths']> {
  const month = sql<string>`to_char(${harvests.localDate}, 'YYYY-MM')`;
  return database
    .select({
      month,
      weightG: sql`sum(${harvests.weightG})`.mapWith(Number),
      itemCount: sql`sum(${harvests.count})`.mapWith(Number),
      harvestCount: count(),
    })
    .from(harvests)
    .where(matchScope(harvests, scope))
    .groupBy(month)
    .orderBy(month);
}

function aggregateCareDays(database: Database, scope: SeasonScope): Promise<SeasonFigures['careDays']> {
  return database
    .select({ localDate: careLogs.localDate, logCount: count() })
    .from(careLogs)
    .where(matchScope(careLogs, scope))
    .groupBy(careLogs.localDate)
    .orderBy(careLogs.localDate);
}

async function aggregateCareCounts(
  database: Database,
  scope: SeasonScope,
): Promise<SeasonFigures['careCounts']> {
  const countLogs = (type: CareType): SQL<number> =>
    sql`count(*) filter (where ${careLogs.type} = ${type})`.mapWith(Number);
  return getSingleRow(
    await database
      .select({
        water: countLogs('water'),
        feed: countLogs('feed'),
        pestCheck: countLogs('pestCheck'),
        other: countLogs('other'),
      })
      .from(careLogs)
      .where(matchScope(careLogs, scope)),
  );
}

function aggregateHealthWeeks(database: Database, scope: SeasonScope): Promise<SeasonFigures['healthWeeks']> {
  const startDate = sql<string>`to_char(date_trunc('week', ${plantPhotos.localDate}::timestamp), 'YYYY-MM-DD')`;
  return database
    .select({
      cropId: plants.cropId,
      startDate,
      score: sql`round(avg(${plantPhotos.score}))`.mapWith(Number),
    })
    .from(plantPhotos)
    .innerJoin(plants, eq(plants.id, plantPhotos.plantId))
    .where(matchScope(plantPhotos, scope))
    .groupBy(startDate, sql`rollup (${plants.cropId})`)
    .orderBy(startDate, plants.cropId);
}

export async function aggregateSeasonFigures(database: Database, scope: SeasonScope): Promise<SeasonFigures> {
  const [crops, harvestMonths, careDays, careCounts, healthWeeks] = await Promise.all([
    aggregateCrops(database, scope),
    aggregateHarvestMonths(database, scope),
    aggregateCareDays(database, scope),
    aggregateCareCounts(database, scope),
    aggregateHealthWeeks(database, scope),
  ]);
  return { crops, harvestMonths, careDays, careCounts, healthWeeks };
}
