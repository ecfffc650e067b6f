import type { Crop } from '@plotling/core/catalogue/cropSchema';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { LocalDate } from '@plotling/core/dates/localDate';
import { getPlantingSchedule } from '@plotling/core/journey/plantingSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange } from '../../../locales/formatDates';
import { describeWindow } from '../../crops/describeWindow';
import { Banner } from '../../ui/Banner';

/** Says when to plant `crop` and what to buy. `plantedOn` is null while it is planned. */
export function PlantingTiming({
  crop,
  plantedOn,
}: {
  crop: Crop;
  plantedOn: LocalDate | null;
}): ReactElement {
  const { t } = useTranslation('journey');
  const today = useToday();
  const schedule = getPlantingSchedule(crop, useClimate(), today);
  const supplies = t(`planting.buy.${crop.startsFrom}`);

  if (plantedOn) {
    return (
      <Banner
        tone="primary"
        icon="checkmark-circle"
        message={t('planting.planted', { date: formatDate(plantedOn) })}
      />
    );
  }
  if (!schedule) {
    return (
      <Banner
        tone="warning"
        icon="thermometer"
        message={t('planting.unsuitable', { crop: crop.pluralName })}
      />
    );
  }
  const { outdoorWindow, indoorWindow } = schedule;
  if (schedule.canPlantNow) {
    return (
      <Banner
        tone="primary"
        icon="leaf"
        title={describeWindow(outdoorWindow, today)}
        message={t('planting.inSeason', { supplies })}
      />
    );
  }
  const sentences = [
    t('planting.tooEarly', { crop: crop.pluralName }),
    supplies,
    indoorWindow && t('planting.indoorOption', { dates: formatDateRange(indoorWindow) }),
  ];
  return (
    <Banner
      tone="warning"
      icon="time"
      title={t('planting.tooEarlyTitle', { date: formatDate(outdoorWindow.startDate) })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
