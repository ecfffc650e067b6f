import { getCrop } from '@plotling/core/catalogue/crops';
import type { SeasonFigures } from '@plotling/core/contracts/seasonFigures';
import { formatDate } from '@plotling/core/dates/formatDate';
import { parseLocalDate, toLocalDate } from '@plotling/core/dates/localDate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../charts/LineChart';
import type { ChartPoint, ChartSeries } from '../../charts/lineChartLayout';
import { getScoreDomain } from '../../photos/getScoreDomain';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Text } from '../../ui/Text';

type HealthWeeks = SeasonFigures['healthWeeks'];

function listPoints(healthWeeks: HealthWeeks, cropId: string | null): ChartPoint[] {
  return healthWeeks
    .filter((week) => week.cropId === cropId)
    .map(({ startDate, score }) => ({ x: parseLocalDate(startDate).getTime(), y: score }));
}

function formatTimestamp(timestamp: number): string {
  return formatDate(toLocalDate(new Date(timestamp)));
}

function describeSeries({ name, points }: ChartSeries): string {
  return `${name}: ${points.map(({ x, y }) => `${formatTimestamp(x)}, ${y}`).join('; ')}.`;
}

/** Draws the whole garden's line and, when several crops have photos, the line of the chosen crop. */
export function HealthTrendChart({ healthWeeks }: { healthWeeks: HealthWeeks }): ReactElement {
  const { t } = useTranslation('progress');
  const cropIds = [...new Set(healthWeeks.flatMap(({ cropId }) => cropId ?? []))];
  const [selectedCropId, setSelectedCropId] = useState(cropIds[0]);
  const hasSeveralCrops = cropIds.length > 1;

  const series: ChartSeries[] = [];
  if (hasSeveralCrops)
    series.push({ name: t('health.wholeGarden'), color: 'primary', points: listPoints(healthWeeks, null) });
  if (selectedCropId) {
    series.push({
      name: getCrop(selectedCropId).name,
      color: hasSeveralCrops ? 'terracotta' : 'primary',
      points: listPoints(healthWeeks, selectedCropId),
    });
  }

  return (
    <>
      <LineChart
        accessibilityLabel={[t('health.chartLabel'), ...series.map(describeSeries)].join(' ')}
        series={series}
        formatX={formatTimestamp}
        formatY={String}
        yDomain={getScoreDomain(healthWeeks.map(({ score }) => score))}
      />
      {series[0]?.points.length === 1 && (
        <Text variant="caption" color="textMuted" align="center">
          {t('health.onePoint')}
        </Text>
      )}
      {hasSeveralCrops && (
        <ChipRow>
          {cropIds.map((cropId) => (
            <Chip
              key={cropId}
              label={getCrop(cropId).name}
              isSelected={cropId === selectedCropId}
              onPress={() => setSelectedCropId(cropId)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
