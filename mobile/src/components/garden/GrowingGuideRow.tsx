import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CropSheet } from '../crops/CropSheet';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function GrowingGuideRow({ cropId }: { cropId: string }): ReactElement {
  const { t } = useTranslation('garden');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('plant.guide')}
          subtitle={t('plant.guideHint')}
          leading={<IconTile icon="book" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <CropSheet cropId={isOpen ? cropId : null} onClose={() => setIsOpen(false)} />
    </>
  );
}
