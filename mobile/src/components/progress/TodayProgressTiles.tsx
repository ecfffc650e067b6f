import { getRankProgress } from '@plotling/core/progress/ranks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { Row } from '../ui/Row';
import { formatMissionStatus } from './missions/formatMissionStatus';
import { useWeeklyMission } from './missions/useWeeklyMission';
import { ProgressTile } from './ProgressTile';

/** The rank with its XP bar, and the weekly mission. */
export function TodayProgressTiles(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const xp = useSnapshot(({ user }) => user.xp);
  const mission = useWeeklyMission();
  const { rankNumber, rank, nextRank, progress } = getRankProgress(xp);

  return (
    <Row gap="md" align="stretch">
      <ProgressTile
        eyebrow={t('ranks.number', { rank: rankNumber })}
        title={rank.name}
        status={nextRank ? t('ranks.xpFraction', { xp, total: nextRank.minimumXp }) : t('xp', { amount: xp })}
        progress={progress}
        onPress={() => navigation.navigate('Ranks')}
      />
      <ProgressTile
        eyebrow={t('missions.thisWeek')}
        title={mission?.title ?? t('missions.restTitle')}
        status={mission ? formatMissionStatus(mission) : t('missions.restMessage')}
        progress={mission && mission.count / mission.target}
        color={mission?.done ? 'primary' : 'gold'}
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' }, { pop: true })}
      />
    </Row>
  );
}
