import { MAXIMUM_HEALTH_SCORE } from '@plotling/core/photos/assessPlantHealth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '../../../theme/colors';
import { sizes } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { Text } from '../../ui/Text';

const SIZE = 92;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - sizes.progressBar / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: sizes.progressBar };
const MAXIMUM_FONT_SCALE = 1.2;

export function ScoreRing({ score, tone }: { score: number; tone: Tone }): ReactElement {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreLabel', { score, maximum: MAXIMUM_HEALTH_SCORE })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors[`${tone}Tint`]} />
        <Circle
          {...RING_PROPS}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / MAXIMUM_HEALTH_SCORE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {score}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {t('result.outOf', { maximum: MAXIMUM_HEALTH_SCORE })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
