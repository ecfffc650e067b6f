import { countDaysBetween, getIsoWeekRange } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { MissionGroup } from './MissionGroup';
import { useWeeklyMission } from './useWeeklyMission';

export function WeeklyMissionGroup(): ReactElement {
  const { t } = useTranslation('progress');
  const today = useToday();
  const mission = useWeeklyMission();
  return (
    <MissionGroup
      title={t('missions.weekly')}
      remainingDayCount={countDaysBetween(today, getIsoWeekRange(today).endDate) + 1}
      missions={mission ? [mission] : []}
      emptyMessage={t('missions.noWeeklyMission')}
    />
  );
}
