import type { Crop } from '@plotling/core/catalogue/cropSchema';
import { getPlantingTechniques, type PlantingTechnique } from '@plotling/core/journey/plantingTechniques';
import { formatLength } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { CropTile } from '../../illustrations/CropTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { IllustratedTip } from '../IllustratedTip';

export function TechniqueList({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('journey');
  const units = useUnits();

  function describeTechnique(technique: PlantingTechnique): string {
    if (technique === 'seed' && crop.sowingDepthCm === 0) return t('planting.surfaceSowing');
    if (technique === 'crown' && crop.sowingDepthCm === 0) return t('planting.surfaceCrown');
    return t(`planting.techniques.${technique}.text`, {
      count: crop.plantsPerCell,
      depth: formatLength(crop.sowingDepthCm, units),
      spacing: formatLength(crop.spacingCm, units),
      height: formatLength(crop.heightCm, units),
    });
  }

  return (
    <ListCard>
      {getPlantingTechniques(crop).map((technique, index) => (
        <IllustratedTip
          key={technique}
          illustration={`technique-${technique}`}
          title={t('planting.techniqueTitle', {
            number: index + 1,
            title: t(`planting.techniques.${technique}.title`),
          })}
          text={describeTechnique(technique)}
        />
      ))}
      <ListRow
        title={t('planting.tipTitle', { crop: crop.pluralName })}
        subtitle={crop.guidance.planting}
        leading={<CropTile cropId={crop.id} />}
      />
    </ListCard>
  );
}
