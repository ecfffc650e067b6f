import { getCrop } from '@plotling/core/catalogue/crops';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskCoachRow } from '../coach/AskCoachRow';
import { CropSheet } from '../crops/CropSheet';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function PlantHelpCard({ cropId }: { cropId: string }): ReactElement {
  const { t } = useTranslation('garden');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('plant.guide')}
          subtitle={t('plant.guideHint')}
          leading={<IconTile icon="book" />}
          onPress={() => setIsGuideOpen(true)}
        />
        <AskCoachRow question={t('plant.coachQuestion', { crop: getCrop(cropId).pluralName })} />
      </ListCard>
      <CropSheet cropId={isGuideOpen ? cropId : null} onClose={() => setIsGuideOpen(false)} />
    </>
  );
}
