import { formatCellLength } from '@plotling/core/planner/shoppingList';
import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { STARTER_BED_SIZE } from '../../planner/bedSizes';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { IllustratedTip } from '../IllustratedTip';
import { StepLayout } from '../StepLayout';

const TOPICS = [
  { name: 'size', illustration: 'empty-bed' },
  { name: 'soil', illustration: 'technique-soil' },
  { name: 'grid', illustration: 'technique-spacing' },
] as const;

export function BedLesson({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation('journey');
  const units = useUnits();
  const measurements = { size: formatBedSize(STARTER_BED_SIZE, units), cellSize: formatCellLength(1, units) };
  return (
    <StepLayout
      stepName="bed"
      lesson={t('bed.lesson')}
      footer={<Button label={t('bed.openPlanner')} icon="grid" onPress={onContinue} />}
    >
      <ListCard>
        {TOPICS.map(({ name, illustration }) => (
          <IllustratedTip
            key={name}
            illustration={illustration}
            title={t(`bed.${name}.title`)}
            text={t(`bed.${name}.text`, measurements)}
          />
        ))}
      </ListCard>
    </StepLayout>
  );
}
