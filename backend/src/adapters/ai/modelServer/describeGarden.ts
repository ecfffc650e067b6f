import { getCrop } from '@plotling/core/catalogue/crops';
import type { Bed } from '@plotling/core/contracts/beds';
import type { GardenContext } from '../coachRequest';

/** Keeps the prompt of a large garden within a small model's context window. */
const MAXIMUM_COUNTS = { beds: 8, plantsPerBed: 12, alerts: 10 };

function describeBed({ name, sunClass, lastWateredOn, plants }: Bed): object {
  const descriptions = plants.map(({ cropId, variety, plantedOn }) =>
    [getCrop(cropId).name, variety, plantedOn ? `planted ${plantedOn}` : 'not planted yet']
      .filter(Boolean)
      .join(', '),
  );
  return {
    name,
    sunClass,
    lastWateredOn,
    plants: [...new Set(descriptions)].slice(0, MAXIMUM_COUNTS.plantsPerBed),
  };
}

/** Returns the context as JSON, without ids and coordinates. */
export function describeGarden({
  today,
  climate,
  forecast,
  beds,
  alerts,
  recentCareLogs,
}: GardenContext): string {
  return JSON.stringify({
    today,
    zone: climate.zone,
    lastFrostDate: climate.lastFrostDate,
    firstFrostDate: climate.firstFrostDate,
    forecast: forecast?.days.map(({ weatherCode, ...day }) => day),
    beds: beds.slice(0, MAXIMUM_COUNTS.beds).map(describeBed),
    careHistory: recentCareLogs.map(({ bedId, type, localDate, note }) => ({
      bed: beds.find(({ id }) => id === bedId)?.name,
      type,
      localDate,
      note,
    })),
    activeAlerts: alerts.slice(0, MAXIMUM_COUNTS.alerts).map(({ type }) => type),
  });
}
