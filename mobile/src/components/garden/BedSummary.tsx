import type { Bed } from '@plotling/core/contracts/beds';
import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../api/snapshot';
import { Text } from '../ui/Text';

export function BedSummary({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const units = useUnits();
  return (
    <Text variant="label" color="textMuted">
      {t('bedSummary', { size: formatBedSize(bed, units), sun: t(`common:sunClasses.${bed.sunClass}`) })}
    </Text>
  );
}
