import { getCropIds } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth } from '@plotling/core/dates/localDate';
import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import { isStepDone, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import { formatBedSize } from '@plotling/core/units/units';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot, useUnits } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { useRecommendations } from '../useRecommendations';

/** Returns a line about the user's own garden for each step that has one. */
export function useStepSummaries(): Partial<Record<JourneyStepName, string>> {
  const { t } = useTranslation(['journey', 'common']);
  const journey = useSnapshot((snapshot) => snapshot.journey);
  const bed = useSnapshot(findJourneyBed);
  const units = useUnits();
  const { zone } = useClimate();
  const month = formatMonth(getMonth(useToday()));
  const { recommendations } = useRecommendations();

  function summariseSpot(): string | undefined {
    if (!journey.spot) return undefined;
    return t('overview.spotSummary', {
      sunClass: t(`common:sunClasses.${journey.spot.sunClass}`),
      hours: t('hours', { count: journey.spot.observedSunHours }),
    });
  }

  function summariseCrops(): string | undefined {
    const cropNames = getCropIds(bed?.plants ?? []).map((cropId) => getCrop(cropId).name);
    if (isStepDone(journey, 'crops') && cropNames.length > 0) return cropNames.join(', ');
    const count = recommendations.filter(({ canPlantNow }) => canPlantNow).length;
    return count > 0 ? t('overview.cropsInSeason', { count, zone, month }) : undefined;
  }

  return {
    spot: summariseSpot(),
    bed: bed && t('overview.bedSummary', { name: bed.name, size: formatBedSize(bed, units) }),
    crops: summariseCrops(),
  };
}
