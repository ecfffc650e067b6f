import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Draws a bundled SVG asset. It is decorative, so screen readers skip it. */
export function Illustration({
  asset,
  width,
  height = width,
}: {
  asset: number | undefined;
  width: number;
  height?: number;
}): ReactElement {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Image source={asset} contentFit="contain" cachePolicy="memory" style={{ width, height }} />
    </View>
  );
}
