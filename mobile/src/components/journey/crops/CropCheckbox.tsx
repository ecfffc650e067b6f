import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface CropCheckboxProps {
  cropName: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CropCheckbox({ cropName, isChecked, onPress }: CropCheckboxProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={t('crops.choose', { crop: cropName })}
      onPress={onPress}
      style={[styles.control, isChecked && styles.checked]}
    >
      <Icon name={isChecked ? 'checkmark' : 'add'} color={isChecked ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
