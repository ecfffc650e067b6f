import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCENE_ASSETS } from '../../../assets/illustrations/scenes';
import { useTheme } from '../../theme/theme';

/** The full-width garden, by day or at dusk to match the theme. */
export function GardenScene({ height }: { height: number }): ReactElement {
  const sceneName = useTheme().colorScheme === 'dark' ? 'garden-dusk' : 'garden-day';
  return (
    <View aria-hidden>
      <Image
        source={SCENE_ASSETS[sceneName]}
        contentFit="cover"
        contentPosition="bottom"
        style={{ height }}
      />
    </View>
  );
}
