/** A running sum. Deleting a record subtracts what it added. */
type TotalName =
  | 'careLogCount'
  | 'waterCount'
  | 'feedCount'
  | 'pestCheckCount'
  | 'noteCount'
  | 'harvestCount'
  | 'harvestWeightG'
  | 'checkInCount'
  | 'questionCount';

/** The highest value observed so far. A name that starts with `has` is 0 or 1. */
type MaximumName =
  | 'rank'
  | 'streak'
  | 'growingCropCount'
  | 'growingHerbCount'
  | 'harvestedCropCount'
  | 'plantPhotoCount'
  | 'hasBed'
  | 'hasCompanionPair'
  | 'hasRoutine'
  | 'hasSpot'
  | 'hasCompletedJourney'
  | 'hasSecondSeason'
  | 'hasConfirmedFrost'
  | 'hasHighScore'
  | 'hasRecoveredPlant'
  | 'hasNightCare'
  | 'hasDawnCare'
  | 'hasHeavyItem'
  | 'hasWinterHarvest'
  | 'hasPizzaCrops';

export type MetricName = TotalName | MaximumName;

/** A missing metric is 0. */
export type Metrics = Partial<Record<MetricName, number>>;

export interface Measurement {
  increments?: Partial<Record<TotalName, number>>;
  observations?: Partial<Record<MaximumName, number | boolean>>;
}

/** Returns the new value of each metric that `measurement` changes. */
export function getChangedMetrics(
  metrics: Metrics,
  { increments = {}, observations = {} }: Measurement,
): Metrics {
  const changedMetrics: Metrics = {};
  for (const [name, increment] of Object.entries(increments) as [TotalName, number][]) {
    if (increment !== 0) changedMetrics[name] = Math.max((metrics[name] ?? 0) + increment, 0);
  }
  for (const [name, value] of Object.entries(observations) as [MaximumName, number | boolean][]) {
    if (Number(value) > (metrics[name] ?? 0)) changedMetrics[name] = Number(value);
  }
  return changedMetrics;
}
