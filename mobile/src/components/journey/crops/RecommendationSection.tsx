import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { CropRecommendation } from '@plotling/core/journey/recommendCrops';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../layout/Section';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { RecommendationRow } from './RecommendationRow';

const PAGE_SIZE = 6;

interface RecommendationSectionProps {
  title: string;
  recommendations: CropRecommendation[];
  onOpenCrop: (cropId: string) => void;
  renderControl?: (crop: Crop) => ReactNode;
}

export function RecommendationSection({
  title,
  recommendations,
  onOpenCrop,
  renderControl,
}: RecommendationSectionProps): ReactElement | null {
  const { t } = useTranslation('journey');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (recommendations.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {recommendations.slice(0, visibleCount).map((recommendation) => (
          <RecommendationRow
            key={recommendation.crop.id}
            recommendation={recommendation}
            onPress={() => onOpenCrop(recommendation.crop.id)}
            trailing={renderControl?.(recommendation.crop)}
          />
        ))}
        {recommendations.length > visibleCount && (
          <Button
            label={t('crops.showMore')}
            accessibilityLabel={t('crops.showMoreIn', { section: title })}
            variant="text"
            trailingIcon="chevron-down"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </Section>
  );
}
