import { findBedFit } from '@plotling/core/calendar/bedFit';
import { getCrop } from '@plotling/core/catalogue/crops';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../../api/errorMessages';
import { useSnapshot } from '../../api/snapshot';
import { useHemisphere } from '../../hooks/useHemisphere';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLatestValue } from '../../hooks/useLatestValue';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Column';
import { BedOption } from './BedOption';
import { CropTiming } from './CropTiming';
import { useAddToBed } from './useAddToBed';

interface AddToBedSheetProps {
  /** Null closes the sheet. */
  cropId: string | null;
  onClose: () => void;
}

/** Adds a crop to the best free cell of a chosen bed, as a planned plant. */
export function AddToBedSheet({ cropId, onClose }: AddToBedSheetProps): ReactElement | null {
  const { t } = useTranslation('crops');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hemisphere = useHemisphere();
  const beds = useSnapshot((snapshot) => snapshot.beds);
  const visibleCropId = useLatestValue(cropId);
  const [chosenBedId, setChosenBedId] = useState<string | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const { addToBed, isSaving } = useAddToBed({ onAdded: onClose, onError: setError });

  if (visibleCropId === null) return null;
  const crop = getCrop(visibleCropId);
  const options = beds.map((bed) => ({ bed, fit: findBedFit(bed, crop, hemisphere) }));
  const selection =
    options.find(({ bed }) => bed.id === chosenBedId) ?? options.find(({ fit }) => fit) ?? options[0];
  const selectedFit = selection?.fit;

  function resetSheet(): void {
    setChosenBedId(null);
    setError(null);
  }

  function openPlanner(): void {
    onClose();
    navigation.navigate('BedPlanner', { bedId: selection?.bed.id });
  }

  const footer = selectedFit ? (
    <>
      {isOnline ? (
        <ErrorBanner error={error} />
      ) : (
        <Banner tone="warning" icon="cloud-offline" message={getFailureMessage('network')} />
      )}
      <Button
        label={t(selectedFit.isAlreadyInBed ? 'add.confirmAnother' : 'add.confirm')}
        icon="add"
        isDisabled={!isOnline}
        isLoading={isSaving}
        onPress={() => addToBed(selectedFit)}
      />
    </>
  ) : (
    <>
      {selection && <Banner tone="warning" icon="grid" message={t('add.bedFull')} />}
      <Button label={t(selection ? 'add.editBed' : 'add.createBed')} onPress={openPlanner} />
    </>
  );

  return (
    <Sheet
      isOpen={cropId !== null}
      onClose={onClose}
      onHidden={resetSheet}
      title={t('add.title', { crop: crop.pluralName })}
      footer={footer}
    >
      {selection ? (
        <>
          <CropTiming crop={crop} />
          <Column gap="sm" role="radiogroup" aria-label={t('add.beds')}>
            {options.map((option) => (
              <BedOption
                key={option.bed.id}
                {...option}
                isSelected={option === selection}
                onSelect={() => setChosenBedId(option.bed.id)}
              />
            ))}
          </Column>
        </>
      ) : (
        <EmptyState illustration="empty-bed" title={t('add.noBedTitle')} message={t('add.noBedMessage')} />
      )}
    </Sheet>
  );
}
