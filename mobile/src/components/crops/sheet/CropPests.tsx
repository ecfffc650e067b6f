import type { Crop } from '@plotling/core/catalogue/cropSchema';
import { getPest, occursInRegion } from '@plotling/core/catalogue/pests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { PestRow } from './PestRow';

export function CropPests({ crop }: { crop: Crop }): ReactElement | null {
  const { t } = useTranslation('crops');
  const climate = useClimate();
  const pestIds = crop.pests.filter((pestId) => occursInRegion(getPest(pestId), climate));

  if (pestIds.length === 0) return null;
  return (
    <Section title={t('pests.title')}>
      <ListCard>
        {pestIds.map((pestId) => (
          <PestRow key={pestId} pestId={pestId} />
        ))}
      </ListCard>
    </Section>
  );
}
