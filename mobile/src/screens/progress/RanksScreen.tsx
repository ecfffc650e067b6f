import { RANKS } from '@plotling/core/progress/ranks';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { RankCard } from '../../components/progress/ranks/RankCard';
import { RankLadderRow } from '../../components/progress/ranks/RankLadderRow';
import { IconTile } from '../../components/ui/IconTile';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { EVENT_STYLES } from '../../theme/eventStyles';

const AWARD_ROWS = [
  { awardType: 'checkIn', icon: 'flame', tone: 'harvest' },
  { awardType: 'careLog', ...EVENT_STYLES.water },
  { awardType: 'weeklyPhoto', ...EVENT_STYLES.photo },
  { awardType: 'harvest', ...EVENT_STYLES.harvest },
] as const;

export function RanksScreen(): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const xp = useSnapshot(({ user }) => user.xp);
  return (
    <Screen header={<StackHeader title={t('ranks.title')} />}>
      <RankCard />
      <Section title={t('ranks.ladderTitle')}>
        <ListCard>
          {RANKS.map(({ id }, index) => (
            <RankLadderRow key={id} rankNumber={index + 1} xp={xp} />
          ))}
        </ListCard>
      </Section>
      <Section title={t('ranks.awardsTitle')}>
        <ListCard>
          {AWARD_ROWS.map(({ awardType, icon, tone }) => (
            <ListRow
              key={awardType}
              title={t(`ranks.awards.${awardType}`)}
              value={t('common:xpAward', { amount: XP_AWARDS[awardType] })}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </ListCard>
        <Text variant="label" color="textMuted">
          {t('ranks.missionHint')}
        </Text>
      </Section>
    </Screen>
  );
}
