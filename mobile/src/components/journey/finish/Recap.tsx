import { countDaysBetween, toLocalDate } from '@plotling/core/dates/localDate';
import { getSeasonTotals } from '@plotling/core/progress/seasonTotals';
import { formatWeight } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonFiguresQuery } from '../../../api/progress';
import { useSnapshot } from '../../../api/snapshot';
import { useActiveSeason } from '../../../hooks/useActiveSeason';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

export function Recap({ cropCount }: { cropCount: number }): ReactElement {
  const { t } = useTranslation('journey');
  const today = useToday();
  const { createdAt, xp, units } = useSnapshot(({ user }) => user);
  const completedAt = useSnapshot(({ journey }) => journey.completedAt);
  const { data: seasonFigures } = useSeasonFiguresQuery(useActiveSeason().id);

  const completedOn = completedAt ? toLocalDate(new Date(completedAt)) : today;
  const dayCount = countDaysBetween(toLocalDate(new Date(createdAt)), completedOn) + 1;
  const figures: { value: string; label: string }[] = [
    { value: String(dayCount), label: t('finish.dayCount', { count: dayCount }) },
    { value: String(cropCount), label: t('finish.cropCount', { count: cropCount }) },
    { value: String(xp), label: t('finish.xp') },
  ];
  const totals = seasonFigures && getSeasonTotals(seasonFigures);
  if (totals && totals.harvestCount > 0) {
    const value = totals.weightG > 0 ? formatWeight(totals.weightG, units) : String(totals.itemCount);
    figures.push({ value, label: t('finish.picked') });
  }

  return (
    <Card>
      <Row wrap gap="md" justify="space-around">
        {figures.map(({ value, label }) => (
          <Column key={label} accessible align="center">
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
