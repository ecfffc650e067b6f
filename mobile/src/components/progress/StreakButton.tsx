import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/spacing';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { STREAK_DAY_STYLES } from './streak/streakDayStyles';
import { StreakSheet } from './streak/StreakSheet';
import { useStreak } from './streak/useStreak';

/** Below this window width, the word "Freeze" does not fit beside Today's title. */
const MINIMUM_FULL_LABEL_WIDTH = 360;

/** The streak and Freeze counts. A tap opens the streak sheet. */
export function StreakButton(): ReactElement {
  const { t } = useTranslation('progress');
  const { width, fontScale } = useWindowDimensions();
  const { streak, freezes } = useStreak();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const freezeLabel = t('streak.freezes', { count: freezes });

  return (
    <View>
      <Touchable
        accessibilityLabel={`${t('streak.length', { count: streak })}, ${freezeLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Tag {...STREAK_DAY_STYLES.active} label={String(streak)} />
        <Tag
          {...STREAK_DAY_STYLES.frozen}
          label={width / fontScale >= MINIMUM_FULL_LABEL_WIDTH ? freezeLabel : String(freezes)}
        />
      </Touchable>
      <StreakSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
