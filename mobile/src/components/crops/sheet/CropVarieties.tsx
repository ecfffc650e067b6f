import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

export function CropVarieties({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('crops');
  return (
    <Section title={t('varieties')}>
      <ListCard>
        {crop.varieties.map(({ name, note, daysToMaturity }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={note}
            value={daysToMaturity ? t('facts.days', { count: daysToMaturity }) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
