import { getRankProgress, RANKS } from '@plotling/core/progress/ranks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../../api/snapshot';
import { sizes } from '../../../theme/spacing';
import { Column } from '../../ui/Column';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RankEmblem } from './RankEmblem';

const EMBLEM_SIZE = 68;

export function RankCard({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const xp = useSnapshot(({ user }) => user.xp);
  const { rankNumber, rank, nextRank, progress } = getRankProgress(xp);
  const position = t('ranks.position', { rank: rankNumber, total: RANKS.length });
  const status = nextRank
    ? t('ranks.xpToNext', { amount: nextRank.minimumXp - xp, name: nextRank.name })
    : t('ranks.highest', { amount: xp });

  const card = (
    <HeroCard>
      <Row gap="md">
        <RankEmblem rankNumber={rankNumber} size={EMBLEM_SIZE} />
        <Column fill gap="xs">
          <Row>
            <Column fill>
              <Text variant="eyebrow" color="onHeroMuted">
                {position}
              </Text>
              <Text variant="heading" color="onHero">
                {rank.name}
              </Text>
            </Column>
            {onPress && <Icon name="chevron-forward" color="onHeroMuted" size={sizes.iconSmall} />}
          </Row>
          <ProgressBar
            accessibilityLabel={status}
            progress={progress}
            color="heroAccent"
            trackColor="heroTrack"
          />
          <Text variant="captionStrong" color="onHero">
            {status}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
  if (!onPress) return card;
  return (
    <Touchable accessibilityLabel={`${position}, ${rank.name}, ${status}`} onPress={onPress}>
      {card}
    </Touchable>
  );
}
