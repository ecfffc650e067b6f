import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemAppearance } from '../deviceServices';

export function setSystemAppearance({ colorScheme, backgroundColor }: SystemAppearance): void {
  Appearance.setColorScheme(colorScheme);
  void setBackgroundColorAsync(backgroundColor);
}
