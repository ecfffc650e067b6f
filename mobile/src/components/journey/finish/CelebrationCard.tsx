import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useBadgesQuery } from '../../../api/progress';
import { BadgeEmblem } from '../../progress/BadgeEmblem';
import { Column } from '../../ui/Column';
import { HeroCard } from '../../ui/HeroCard';
import { Text } from '../../ui/Text';
import { JOURNEY_BADGE_ID } from '../stepStyles';
import { ConfettiPiece } from './ConfettiPiece';

const BADGE_SIZE = 132;
const STAGE_HEIGHT = 168;
const PIECE_COUNT = 32;
const BURST_DURATION_MS = 900;

export function CelebrationCard(): ReactElement {
  const { t } = useTranslation('journey');
  const badge = useBadgesQuery().data?.find(({ id }) => id === JOURNEY_BADGE_ID);
  const progress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  // Under reduced motion, Reanimated jumps to the final value.
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.back()) }));
  }, [progress]);

  return (
    <HeroCard>
      <Column align="center" justify="center" style={styles.stage} aria-hidden>
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} pieceCount={PIECE_COUNT} progress={progress} />
        ))}
        <Animated.View style={badgeStyle}>
          <BadgeEmblem badgeId={JOURNEY_BADGE_ID} size={BADGE_SIZE} />
        </Animated.View>
      </Column>
      <Column gap="xs">
        <Text variant="eyebrow" color="heroAccent" align="center">
          {badge ? t('finish.namedBadge', { name: badge.name }) : t('finish.badge')}
        </Text>
        <Text variant="title" role="heading" color="onHero" align="center">
          {t('finish.title')}
        </Text>
        <Text color="onHeroMuted" align="center">
          {t('finish.message')}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ stage: { height: STAGE_HEIGHT } });
