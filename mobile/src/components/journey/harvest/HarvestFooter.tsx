import type { HarvestPhase } from '@plotling/core/journey/harvestOutlook';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { FooterNote } from '../FooterNote';
import { PrerequisiteFooter } from '../PrerequisiteFooter';
import { useJourneyNavigation } from '../useJourneyNavigation';

interface HarvestFooterProps {
  phase: HarvestPhase;
  onOpenPlantingGuide: () => void;
  onLogHarvest: () => void;
}

export function HarvestFooter({
  phase,
  onOpenPlantingGuide,
  onLogHarvest,
}: HarvestFooterProps): ReactElement {
  const { t } = useTranslation('journey');
  const { completeStep, closeJourney } = useJourneyNavigation();

  switch (phase) {
    case 'empty':
      return <PrerequisiteFooter note={t('harvest.noPlants')} />;
    case 'planned':
      return <Button label={t('harvest.returnToToday')} onPress={closeJourney} />;
    case 'plantingDue':
      return <Button label={t('harvest.openPlantingGuide')} icon="leaf" onPress={onOpenPlantingGuide} />;
    case 'growing':
      return (
        <>
          <FooterNote text={t('harvest.waiting')} />
          <Button label={t('harvest.logFirst')} variant="tinted" onPress={onLogHarvest} />
        </>
      );
    case 'harvestDue':
      return <Button label={t('harvest.logFirst')} icon="basket" onPress={onLogHarvest} />;
    case 'harvested':
      return (
        <Button
          label={t('openStep.finish')}
          trailingIcon="arrow-forward"
          onPress={() => completeStep('harvest')}
        />
      );
  }
}
