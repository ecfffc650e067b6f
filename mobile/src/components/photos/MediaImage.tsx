import { Image, type ImageStyle } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import type { StyleProp } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/theme';

interface MediaImageProps {
  mediaKey: string;
  size: 'full' | 'thumbnail';
  accessibilityLabel: string;
  style: StyleProp<ImageStyle>;
}

/** An uploaded photo. It stays in the disk cache, so it also shows offline. */
export function MediaImage({ mediaKey, size, accessibilityLabel, style }: MediaImageProps): ReactElement {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  const accessToken = useAppSelector((state) => state.session.tokens?.accessToken);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/media/${mediaKey}?size=${size}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: `${mediaKey}-${size}`,
    }),
    [apiUrl, mediaKey, size, accessToken],
  );
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel={accessibilityLabel}
      style={[{ backgroundColor: colors.primaryTint }, style]}
    />
  );
}
