import { findNextOutdoorWindow } from '@plotling/core/calendar/plantingWindows';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { describeWindow } from '../../crops/describeWindow';
import { CropTile } from '../../illustrations/CropTile';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

interface UnplantedCropListProps {
  title: string;
  cropIds: string[];
  onOpenCrop: (cropId: string) => void;
}

/** Says when each crop can be planted and how long it then takes. */
export function UnplantedCropList({
  title,
  cropIds,
  onOpenCrop,
}: UnplantedCropListProps): ReactElement | null {
  const { t } = useTranslation('journey');
  const climate = useClimate();
  const today = useToday();

  function describeTiming(crop: Crop): string {
    const window = findNextOutdoorWindow(crop, climate, today);
    const duration = t('harvest.duration', { days: crop.daysToMaturity });
    return window ? `${describeWindow(window, today)}\n${duration}` : duration;
  }

  if (cropIds.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {cropIds.map(getCrop).map((crop) => (
          <ListRow
            key={crop.id}
            title={crop.name}
            subtitle={describeTiming(crop)}
            leading={<CropTile cropId={crop.id} />}
            onPress={() => onOpenCrop(crop.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
