import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS, type Tone } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { shadows } from '../../theme/shadows';
import type { IconName } from '../ui/Icon';

/** Fractions of the cell's size. */
const MARKER_RATIO = 0.32;
const ICON_RATIO = 0.21;

interface CellMarkerProps {
  icon: IconName;
  tone: Tone;
  cellSize: number;
  corner?: 'topLeft' | 'topRight';
}

/** An icon in a cell's corner. Like the bed, it has the same colours in every theme. */
export function CellMarker({ icon, tone, cellSize, corner = 'topRight' }: CellMarkerProps): ReactElement {
  const diameter = cellSize * MARKER_RATIO;
  const isWarning = tone === 'warning';
  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        styles[corner],
        isWarning && styles.warning,
        { width: diameter, height: diameter },
      ]}
    >
      <Ionicons
        name={icon}
        size={cellSize * ICON_RATIO}
        color={LIGHT_COLORS[isWarning ? 'onCropDisc' : tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: '5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: LIGHT_COLORS.onArtwork,
    boxShadow: shadows.card,
  },
  topLeft: { left: '5%' },
  topRight: { right: '5%' },
  warning: { backgroundColor: LIGHT_COLORS.sun },
});
