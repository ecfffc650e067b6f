import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { SunClass } from '@plotling/core/contracts/beds';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { getMonth } from '@plotling/core/dates/localDate';
import { searchRecommendations, type CropRecommendation } from '@plotling/core/journey/recommendCrops';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { CropSheet } from '../../crops/CropSheet';
import { Banner } from '../../ui/Banner';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { RecommendationSection } from './RecommendationSection';
import { SeasonNotice } from './SeasonNotice';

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
  const month = formatMonth(getMonth(useToday()));
  const [query, setQuery] = useState('');
  const [openCropId, setOpenCropId] = useState<string | null>(null);
  const isSearching = query.trim() !== '';
  const matches = isSearching ? searchRecommendations(recommendations, query) : recommendations;
  const sectionProps = { onOpenCrop: setOpenCropId, renderControl };

  return (
    <>
      <Text variant="eyebrow" color="primary">
        {t('crops.conditions', { month, zone, sunClass: t(`common:sunClasses.${sunClass}`) })}
      </Text>
      <SearchField label={t('crops.search')} value={query} onChangeText={setQuery} />
      {!isSearching && <SeasonNotice recommendations={recommendations} />}
      {isSearching && matches.length === 0 && (
        <Banner tone="info" icon="search" message={t('crops.noMatches')} />
      )}
      <RecommendationSection
        {...sectionProps}
        title={t('crops.plantNow')}
        recommendations={matches.filter(({ canPlantNow }) => canPlantNow)}
      />
      <RecommendationSection
        {...sectionProps}
        title={t('crops.comingUp')}
        recommendations={matches.filter(({ canPlantNow }) => !canPlantNow)}
      />
      <CropSheet cropId={openCropId} onClose={() => setOpenCropId(null)} />
    </>
  );
}
