import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasFeature } from '../../../api/snapshot';
import { useUpgradeSheet } from '../../../hooks/useUpgradeSheet';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { PhotoSourceSheet } from '../../photos/PhotoSourceSheet';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const LOCK_ICON_SIZE = 10;

export function PhotoButton({
  isDisabled,
  onPicked,
}: {
  isDisabled: boolean;
  onPicked: (photoId: string) => void;
}): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  const isLocked = !useHasFeature('photoPestId');
  const openUpgradeSheet = useUpgradeSheet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      <Touchable
        accessibilityLabel={t(isLocked ? 'composer.lockedPhoto' : 'composer.addPhoto')}
        disabled={isDisabled}
        onPress={
          isLocked ? () => openUpgradeSheet({ gate: 'photoPestId', onUpgraded: openSheet }) : openSheet
        }
        style={styles.button}
      >
        <Icon name="camera-outline" color={isLocked ? 'textMuted' : 'primary'} />
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" color="warning" size={LOCK_ICON_SIZE} />
          </View>
        )}
      </Touchable>
      <PhotoSourceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} onPicked={onPicked} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lock: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.warningTint,
  },
}));
