import { getCropIds } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { getHarvestOutlook, listUpcomingHarvests } from '@plotling/core/journey/harvestOutlook';
import { sortByPlantingDate } from '@plotling/core/journey/plantingSchedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useHasFeature, useSnapshot } from '../../../api/snapshot';
import { useHemisphere } from '../../../hooks/useHemisphere';
import { useToday } from '../../../hooks/useToday';
import { HarvestSheet } from '../../care/HarvestSheet';
import { PlantingSheet } from '../../care/PlantingSheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { LockedTeaser } from '../../ui/LockedTeaser';
import { FooterNote } from '../FooterNote';
import { PrerequisiteFooter } from '../PrerequisiteFooter';
import { StepLayout } from '../StepLayout';
import { useHasHarvested } from '../useHasHarvested';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { GrowthCard } from './GrowthCard';
import { SuggestedCropList } from './SuggestedCropList';
import { UnplantedCropList } from './UnplantedCropList';

export function HarvestStep(): ReactElement {
  const { t } = useTranslation('journey');
  const climate = useClimate();
  const today = useToday();
  const hasHarvested = useHasHarvested();
  const hasPredictions = useHasFeature('harvestPredictions');
  const { completeStep } = useJourneyNavigation();
  const [plantToHarvest, setPlantToHarvest] = useState<Plant | null>(null);
  const [plantsToStart, setPlantsToStart] = useState<Plant[]>([]);

  const plants = useSnapshot(({ beds }) => beds.flatMap((bed) => bed.plants));
  const upcomingHarvests = listUpcomingHarvests(plants, today, useHemisphere());
  const plannedPlants = sortByPlantingDate(plants, climate, today).filter(
    ({ status }) => status === 'planned',
  );
  const [nextHarvest] = upcomingHarvests;
  const [nextPlannedCrop] = getCropIds(plannedPlants).map(getCrop);

  function renderFooter(): ReactElement {
    if (hasHarvested) {
      return (
        <>
          <Banner
            tone="harvest"
            icon="basket"
            title={t('harvest.harvestedTitle')}
            message={t('harvest.harvested')}
          />
          <Button
            label={t('openStep.finish')}
            trailingIcon="arrow-forward"
            onPress={() => completeStep('harvest')}
          />
        </>
      );
    }
    if (plants.length === 0) return <PrerequisiteFooter note={t('harvest.noPlants')} />;
    const isDue = getHarvestOutlook(plants, climate, today)?.remainingDays === 0;
    const action = nextHarvest
      ? { label: t('harvest.logFirst'), onPress: () => setPlantToHarvest(nextHarvest.plant) }
      : { label: t('planting.markPlanted'), onPress: () => setPlantsToStart(plannedPlants) };
    return (
      <>
        {!isDue && <FooterNote text={t('harvest.waiting')} />}
        <Button {...action} variant={isDue ? 'filled' : 'tinted'} />
      </>
    );
  }

  return (
    <StepLayout stepName="harvest" lesson={t('harvest.lesson')} footer={renderFooter()}>
      {upcomingHarvests.map((harvest) => (
        <GrowthCard
          key={harvest.plant.id}
          {...harvest}
          onLogHarvest={() => setPlantToHarvest(harvest.plant)}
        />
      ))}
      <UnplantedCropList title={t('harvest.notPlanted')} cropIds={getCropIds(plannedPlants)} />
      {!nextHarvest && nextPlannedCrop && (
        <Banner
          tone="harvest"
          icon="eye"
          title={t('harvest.whenToPick', { crop: nextPlannedCrop.pluralName })}
          message={nextPlannedCrop.guidance.ripeness}
        />
      )}
      {plants.length === 0 && <SuggestedCropList />}
      {nextHarvest && !hasPredictions && (
        <LockedTeaser
          feature="harvestPredictions"
          icon="calendar"
          tone="harvest"
          title={t('harvest.teaserTitle')}
          message={t('harvest.teaser')}
        />
      )}
      <HarvestSheet plant={plantToHarvest} onClose={() => setPlantToHarvest(null)} />
      <PlantingSheet plants={plantsToStart} onClose={() => setPlantsToStart([])} />
    </StepLayout>
  );
}
