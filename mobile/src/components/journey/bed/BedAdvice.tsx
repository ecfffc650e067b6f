import { CELL_SIZE_CM, formatBedSize, formatLength } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { IllustratedTip } from '../IllustratedTip';
import { StepLayout } from '../StepLayout';

const FIRST_BED_SIZE = { widthCells: 4, lengthCells: 4 };

export function BedAdvice({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation('journey');
  const units = useUnits();
  const size = formatBedSize(FIRST_BED_SIZE, units);
  const width = formatLength(FIRST_BED_SIZE.widthCells * CELL_SIZE_CM, units);
  return (
    <StepLayout
      stepName="bed"
      lesson={t('bed.lesson')}
      footer={<Button label={t('bed.openPlanner')} trailingIcon="arrow-forward" onPress={onContinue} />}
    >
      <ListCard>
        <IllustratedTip
          illustration="technique-spacing"
          title={t('bed.size.title')}
          text={t('bed.size.text', { size, width })}
        />
        <IllustratedTip illustration="empty-bed" title={t('bed.frame.title')} text={t('bed.frame.text')} />
        <IllustratedTip illustration="technique-soil" title={t('bed.soil.title')} text={t('bed.soil.text')} />
      </ListCard>
    </StepLayout>
  );
}
