import type { Badge } from '@plotling/core/contracts/badges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/spacing';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { BadgeEmblem } from '../BadgeEmblem';

const EMBLEM_SIZE = 60;

export function BadgeTile({ badge, onPress }: { badge: Badge; onPress: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const isLocked = badge.earnedAt === null;
  return (
    <Touchable
      accessibilityLabel={`${badge.name}, ${t(isLocked ? 'badges.locked' : 'badges.earned')}`}
      onPress={onPress}
      style={styles.tile}
    >
      <BadgeEmblem badgeId={badge.id} size={EMBLEM_SIZE} isLocked={isLocked} />
      <Text variant="captionStrong" color={isLocked ? 'textMuted' : 'text'} align="center">
        {badge.name}
      </Text>
      {isLocked && badge.target > 1 && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar accessibilityLabel={badge.name} progress={badge.progress / badge.target} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs },
  progress: { width: spacing.xxxl },
});
