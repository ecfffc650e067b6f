import type { GoalType, MissionProgress } from '@plotling/core/contracts/missions';
import type { ReactElement } from 'react';
import type { Tone } from '../../../theme/colors';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Column } from '../../ui/Column';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { STREAK_DAY_STYLES } from '../streak/streakDayStyles';
import { formatMissionStatus } from './formatMissionStatus';

const GOAL_STYLES: Record<GoalType, { icon: IconName; tone: Tone }> = {
  ...EVENT_STYLES,
  anyCare: EVENT_STYLES.other,
  plantCare: EVENT_STYLES.other,
  note: { icon: 'pencil', tone: 'warning' },
  weighedHarvest: EVENT_STYLES.harvest,
  checkIn: STREAK_DAY_STYLES.active,
  activeDay: STREAK_DAY_STYLES.active,
};

export function MissionRow({ mission }: { mission: MissionProgress }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {mission.done ? <IconTile icon="checkmark-circle" /> : <IconTile {...GOAL_STYLES[mission.goalType]} />}
      <Column fill gap="xs">
        <Column>
          <Text variant="labelStrong">{mission.title}</Text>
          {!mission.done && (
            <Text variant="caption" color="textMuted">
              {mission.tip}
            </Text>
          )}
        </Column>
        <ProgressBar
          accessibilityLabel={mission.title}
          progress={mission.count / mission.target}
          color={mission.done ? 'primary' : 'gold'}
        />
        <Text variant="captionStrong" color={mission.done ? 'primary' : 'textMuted'}>
          {formatMissionStatus(mission)}
        </Text>
      </Column>
    </Row>
  );
}
