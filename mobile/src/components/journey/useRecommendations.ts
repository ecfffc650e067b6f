import type { SunClass } from '@plotling/core/contracts/beds';
import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import { recommendCrops, type CropRecommendation } from '@plotling/core/journey/recommendCrops';
import { useMemo } from 'react';
import { useClimate, useSnapshot } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';

/** Ranks crops for the journey's bed. Without a bed, it uses the spot from step 1, or else full sun. */
export function useRecommendations(): { recommendations: CropRecommendation[]; sunClass: SunClass } {
  const climate = useClimate();
  const today = useToday();
  const sunClass = useSnapshot(
    (snapshot) => (findJourneyBed(snapshot) ?? snapshot.journey.spot)?.sunClass ?? 'full',
  );
  const recommendations = useMemo(() => recommendCrops(climate, today, sunClass), [climate, today, sunClass]);
  return { recommendations, sunClass };
}
