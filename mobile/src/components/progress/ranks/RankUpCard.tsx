import { getRank } from '@plotling/core/progress/ranks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useQueueWrite } from '../../../hooks/useQueueWrite';
import { motion } from '../../../theme/motion';
import { spacing } from '../../../theme/spacing';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { HeroCard } from '../../ui/HeroCard';
import { Text } from '../../ui/Text';
import { RankEmblem } from './RankEmblem';
import { Sunburst } from './Sunburst';

const SUNBURST_SIZE = 180;
const EMBLEM_SIZE = 112;

export function RankUpCard({
  celebrationId,
  rankNumber,
}: {
  celebrationId: string;
  rankNumber: number;
}): ReactElement {
  const { t } = useTranslation('progress');
  const queueWrite = useQueueWrite();
  const rank = getRank(rankNumber);
  return (
    <HeroCard>
      <Column align="center" gap="xs">
        <Animated.View entering={ZoomIn.duration(motion.sheetMs)}>
          <Sunburst size={SUNBURST_SIZE}>
            <RankEmblem rankNumber={rankNumber} size={EMBLEM_SIZE} />
          </Sunburst>
        </Animated.View>
        <Text variant="eyebrow" color="onHeroMuted">
          {t('ranks.promotionEyebrow')}
        </Text>
        <Text variant="title" color="onHero" role="heading" align="center">
          {rank.name}
        </Text>
        <Text variant="label" color="onHeroMuted" align="center">
          {t(`ranks.mottos.${rank.id}`)}
        </Text>
      </Column>
      <Button
        label={t('ranks.promotionAction')}
        variant="outlined"
        isCompact
        onPress={() => queueWrite({ type: 'acknowledgeCelebration', celebrationId })}
        style={{ marginTop: spacing.xs }}
      />
    </HeroCard>
  );
}
