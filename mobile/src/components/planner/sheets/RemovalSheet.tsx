import { getCrop } from '@plotling/core/catalogue/crops';
import { formatList } from '@plotling/core/text/formatList';
import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { usePlanner } from '../state/usePlanner';

export function RemovalSheet(): ReactElement | null {
  const { t } = useTranslation('planner');
  const units = useUnits();
  const { removalRequest, growingPlantIds, answerRemovalRequest } = usePlanner().editor;
  if (!removalRequest) return null;

  const { cause, nextPlan, removedPlants, isPending } = removalRequest;
  const cropNames = removedPlants.map(({ id, cropId }) => {
    const crop = getCrop(cropId).pluralName;
    return growingPlantIds.has(id) ? t('removal.growingCrop', { crop }) : crop;
  });
  const values = {
    count: removedPlants.length,
    crops: formatList([...new Set(cropNames)]),
    size: formatBedSize(nextPlan, units),
  };

  return (
    <ConfirmSheet
      isOpen={isPending}
      title={t(`removal.${cause}.title`, values)}
      message={t(`removal.${cause}.message`, values)}
      confirmLabel={t(`removal.${cause}.confirm`)}
      onConfirm={() => answerRemovalRequest(true)}
      onClose={() => answerRemovalRequest(false)}
    />
  );
}
