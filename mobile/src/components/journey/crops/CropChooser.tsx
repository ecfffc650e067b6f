import { getCropIds } from '@plotling/core/care/plantCycle';
import type { Bed } from '@plotling/core/contracts/beds';
import { isSameBedInput } from '@plotling/core/planner/isSameBedInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveBedMutation } from '../../../api/beds';
import { useSnapshot } from '../../../api/snapshot';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { BedPreview } from '../BedPreview';
import { CropIllustrationRow } from '../CropIllustrationRow';
import { FooterNote } from '../FooterNote';
import { StepLayout } from '../StepLayout';
import { useJourneyNavigation } from '../useJourneyNavigation';
import { useRecommendations } from '../useRecommendations';
import { CropCheckbox } from './CropCheckbox';
import { Recommendations } from './Recommendations';
import { useCropChoices } from './useCropChoices';

export function CropChooser({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('journey');
  const { completeStep } = useJourneyNavigation();
  const { recommendations, sunClass } = useRecommendations();
  const { placements, toggleCrop, addStarterCrops, clearChoices } = useCropChoices(bed);
  const saveMutation = useSaveBedMutation({ onStored: clearChoices });
  const hasPlantsElsewhere = useSnapshot(({ beds }) =>
    beds.some(({ id, plants }) => id !== bed.id && plants.length > 0),
  );
  const chosenCropIds = getCropIds(placements);

  function finishStep(): void {
    clearChoices();
    void completeStep('crops', { bedId: bed.id });
  }

  function saveChoices(): void {
    const { name, widthCells, lengthCells, version } = bed;
    const input = { name, widthCells, lengthCells, sunClass, version, plants: placements };
    // An unchanged bed needs no request, so the step also completes offline.
    if (isSameBedInput(bed, input)) finishStep();
    else saveMutation.mutate({ bedId: bed.id, input }, { onSuccess: finishStep });
  }

  const footer =
    chosenCropIds.length > 0 || hasPlantsElsewhere ? (
      <>
        <ErrorBanner error={saveMutation.error} />
        <Row justify="space-between">
          <Text variant="labelStrong" aria-live="polite">
            {t('crops.chosenCount', { count: chosenCropIds.length })}
          </Text>
          <CropIllustrationRow cropIds={[...chosenCropIds].reverse()} />
        </Row>
        <Button
          label={t('openStep.planting')}
          trailingIcon="arrow-forward"
          isLoading={saveMutation.isPending}
          onPress={saveChoices}
        />
      </>
    ) : (
      <>
        <FooterNote text={t('crops.nothingChosen')} />
        <Button
          label={t('crops.pickForMe')}
          icon="sparkles"
          isDisabled={recommendations.length === 0}
          onPress={() => addStarterCrops(recommendations.map(({ crop }) => crop))}
        />
      </>
    );

  return (
    <StepLayout stepName="crops" lesson={t('crops.lesson')} footer={footer}>
      <Recommendations
        recommendations={recommendations}
        sunClass={sunClass}
        renderControl={({ id, name }) => (
          <CropCheckbox
            cropName={name}
            isChecked={chosenCropIds.includes(id)}
            onPress={() => toggleCrop(id)}
          />
        )}
      />
      <BedPreview title={bed.name} layout={{ ...bed, plants: placements }} caption={t('crops.placement')} />
    </StepLayout>
  );
}
