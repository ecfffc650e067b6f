import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Illustration } from '../illustrations/Illustration';
import { Icon } from '../ui/Icon';

const LOCKED_OPACITY = 0.32;
const LOCK_SIZE_RATIO = 0.2;

export interface EmblemProps {
  size: number;
  /** Fades the drawing and adds a padlock. */
  isLocked?: boolean;
}

export function Emblem({
  asset,
  size,
  isLocked = false,
}: EmblemProps & { asset: number | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={isLocked && styles.faded}>
        <Illustration asset={asset} width={size} />
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon name="lock-closed" color="textMuted" size={size * LOCK_SIZE_RATIO} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  faded: { opacity: LOCKED_OPACITY },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
