import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import type { Season } from '@plotling/core/contracts/seasons';
import { formatDate } from '@plotling/core/dates/formatDate';
import { getLaterDate, type LocalDate } from '@plotling/core/dates/localDate';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Heatmap } from '../../charts/Heatmap';
import { HintRow } from '../HintRow';
import { ChartCard } from './ChartCard';

export function CareActivityCard({
  season,
  figures,
}: {
  season: Season;
  figures: SeasonFigures;
}): ReactElement {
  const { t } = useTranslation('progress');
  const today = useToday();
  const { careDays } = figures;
  const firstDate = careDays[0]?.localDate;
  const lastDate = careDays.at(-1)?.localDate;
  if (!firstDate || !lastDate) {
    return (
      <ChartCard title={t('care.title')}>
        <HintRow {...EVENT_STYLES.water} message={t('care.empty')} />
      </ChartCard>
    );
  }

  const countByDate = new Map(careDays.map(({ localDate, logCount }) => [localDate, logCount]));
  const busiestDay = careDays.reduce((busiest, day) => (day.logCount > busiest.logCount ? day : busiest));
  const describeDate = (date: LocalDate): string =>
    `${formatDate(date)}: ${t('care.logs', { count: countByDate.get(date) ?? 0 })}`;
  const total = t('care.total', {
    logs: t('care.logs', { count: getSeasonTotals(figures).careLogCount }),
    count: careDays.length,
  });

  return (
    <ChartCard title={t('care.title')} note={total}>
      <Heatmap
        accessibilityLabel={t('care.chartLabel', { total, busiestDay: describeDate(busiestDay.localDate) })}
        range={{
          startDate: firstDate,
          endDate: season.status === 'active' ? getLaterDate(today, lastDate) : lastDate,
        }}
        countByDate={countByDate}
        describeDate={describeDate}
      />
    </ChartCard>
  );
}
