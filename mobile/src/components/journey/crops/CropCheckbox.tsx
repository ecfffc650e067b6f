import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme/spacing';
import { AddIndicator } from '../../calendar/AddIndicator';
import { Touchable } from '../../ui/Touchable';

interface CropCheckboxProps {
  cropName: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CropCheckbox({ cropName, isChecked, onPress }: CropCheckboxProps): ReactElement {
  const { t } = useTranslation('journey');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={t('crops.choose', { crop: cropName })}
      onPress={onPress}
      style={styles.target}
    >
      <AddIndicator status={isChecked ? 'added' : 'available'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
