import type { HealthLevel } from '@plotling/core/photos/weeklyPhoto';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/radii';

const THUMBNAIL_SIZE = 100;

export const TONE_BY_HEALTH_LEVEL: Record<HealthLevel, Tone> = {
  good: 'primary',
  fair: 'warning',
  poor: 'danger',
};

export const photoStyles = StyleSheet.create({
  flexible: { flexGrow: 1, minHeight: THUMBNAIL_SIZE, borderRadius: radii.card },
  large: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
  wide: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
