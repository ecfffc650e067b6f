import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CropSheet } from '../../crops/CropSheet';
import { useRecommendations } from '../useRecommendations';
import { UnplantedCropList } from './UnplantedCropList';

const SUGGESTION_COUNT = 4;

export function SuggestedCropList(): ReactElement {
  const { t } = useTranslation('journey');
  const { recommendations } = useRecommendations();
  const [openCropId, setOpenCropId] = useState<string | null>(null);
  const cropIds = recommendations.slice(0, SUGGESTION_COUNT).map(({ crop }) => crop.id);
  return (
    <>
      <UnplantedCropList title={t('harvest.emptyTitle')} cropIds={cropIds} onOpenCrop={setOpenCropId} />
      <CropSheet cropId={openCropId} onClose={() => setOpenCropId(null)} />
    </>
  );
}
