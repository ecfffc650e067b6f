import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { Logo } from '../../illustrations/Logo';

const WIDTH = 320;
const HEIGHT = 88;
const CENTRE_X = WIDTH / 2;
const ARC_HALF_WIDTH = 140;
const APEX_Y = 17;
const HORIZON_Y = HEIGHT - 1;
const SUN_RADIUS = 11;
const LOGO_SIZE = 44;

/** Returns the middle `fraction` (0 to 1) of the sun's parabola as an SVG path. */
function buildArcPath(fraction: number): string {
  const halfWidth = ARC_HALF_WIDTH * fraction;
  const depth = (HORIZON_Y - APEX_Y) * fraction ** 2;
  return `M${CENTRE_X - halfWidth} ${APEX_Y + depth}Q${CENTRE_X} ${APEX_Y - depth} ${CENTRE_X + halfWidth} ${APEX_Y + depth}`;
}

/** The sun's path over a bed. `sunnyFraction` (0 to 1) is the part of the day that is drawn as lit. */
export function SunArc({ sunnyFraction }: { sunnyFraction: number }): ReactElement {
  const { colors } = useTheme();
  const sunnyPath = buildArcPath(sunnyFraction);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
      >
        <Path
          d={`${sunnyPath}V${HORIZON_Y}H${CENTRE_X - ARC_HALF_WIDTH * sunnyFraction}Z`}
          fill={colors.warningTint}
        />
        <Path
          d={buildArcPath(1)}
          fill="none"
          stroke={colors.border}
          strokeWidth={3}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
        <Path d={sunnyPath} fill="none" stroke={colors.sun} strokeWidth={5} strokeLinecap="round" />
        <Line x1={0} x2={WIDTH} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.border} strokeWidth={2} />
        <Circle cx={CENTRE_X} cy={APEX_Y} r={APEX_Y} fill={colors.sun} opacity={0.3} />
        <Circle cx={CENTRE_X} cy={APEX_Y} r={SUN_RADIUS} fill={colors.sun} />
      </Svg>
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { position: 'absolute', bottom: 0, alignSelf: 'center' } });
