import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { SunClass } from '@plotling/core/contracts/beds';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth } from '@plotling/core/dates/localDate';
import type { CropRecommendation } from '@plotling/core/journey/recommendCrops';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { CropSheet } from '../../crops/CropSheet';
import { Banner } from '../../ui/Banner';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { RecommendationSection } from './RecommendationSection';

interface RecommendationsProps {
  recommendations: CropRecommendation[];
  sunClass: SunClass;
  /** Returns the control at the end of a crop's row. */
  renderControl?: (crop: Crop) => ReactNode;
}

export function Recommendations({
  recommendations,
  sunClass,
  renderControl,
}: RecommendationsProps): ReactElement {
  const { t } = useTranslation(['journey', 'common']);
  const { zone } = useClimate();
  const today = useToday();
  const [openCropId, setOpenCropId] = useState<string | null>(null);
  const [topRecommendation] = recommendations;

  return (
    <>
      <Row wrap>
        <Tag icon="calendar" label={formatMonth(getMonth(today))} />
        <Tag icon="location" tone="info" label={t('crops.zone', { zone })} />
        <Tag icon="sunny" tone="warning" label={t(`common:sunClasses.${sunClass}`)} />
      </Row>
      {!topRecommendation && (
        <Banner tone="warning" icon="snow" title={t('crops.noCropsTitle')} message={t('crops.noCrops')} />
      )}
      {topRecommendation && !topRecommendation.canPlantNow && (
        <Banner
          tone="info"
          icon="time"
          title={t('crops.outOfSeasonTitle')}
          message={t('crops.outOfSeason', {
            month: formatMonth(getMonth(topRecommendation.outdoorWindow.startDate)),
          })}
        />
      )}
      <RecommendationSection
        title={t('crops.plantNow')}
        recommendations={recommendations.filter(({ canPlantNow }) => canPlantNow)}
        onOpenCrop={setOpenCropId}
        renderControl={renderControl}
      />
      <RecommendationSection
        title={t('crops.comingUp')}
        recommendations={recommendations.filter(({ canPlantNow }) => !canPlantNow)}
        onOpenCrop={setOpenCropId}
        renderControl={renderControl}
      />
      <CropSheet cropId={openCropId} onClose={() => setOpenCropId(null)} />
    </>
  );
}
