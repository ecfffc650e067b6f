import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
