import { getHemisphere } from '@plotling/core/climate/climate';
import type { MissionProgress } from '@plotling/core/contracts/missions';
import { formatDate } from '@plotling/core/dates/formatDate';
import { addLocalDays, countDaysBetween, getIsoWeekRange } from '@plotling/core/dates/localDate';
import { getQuarter, getQuarterRange } from '@plotling/core/progress/calendarPeriods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { MissionGroup } from './MissionGroup';
import { useWeeklyMission } from './useWeeklyMission';

/** The challenges come from `missions`. The weekly mission comes from the snapshot, so it matches Today. */
export function MissionsCard({ missions }: { missions: MissionProgress[] }): ReactElement {
  const { t } = useTranslation('progress');
  const today = useToday();
  const quarter = getQuarter(today, getHemisphere(useClimate().lat));
  const quarterEndDate = getQuarterRange(today).endDate;
  const weeklyMission = useWeeklyMission();

  return (
    <Card gap="md">
      <MissionGroup
        title={t('missions.weekly')}
        remainingDayCount={countDaysBetween(today, getIsoWeekRange(today).endDate) + 1}
        missions={weeklyMission ? [weeklyMission] : []}
        emptyMessage={t('missions.noWeeklyMission')}
      />
      <Divider />
      <MissionGroup
        title={t(`missions.challenges.${quarter}`)}
        remainingDayCount={countDaysBetween(today, quarterEndDate) + 1}
        missions={missions.filter(
          ({ period, endDate }) => period === 'seasonal' && endDate === quarterEndDate,
        )}
        emptyMessage={t('missions.noChallenges', { date: formatDate(addLocalDays(quarterEndDate, 1)) })}
      />
    </Card>
  );
}
