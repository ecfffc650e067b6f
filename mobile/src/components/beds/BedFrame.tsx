import type { BedSize } from '@plotling/core/planner/cells';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { BED_PROPORTIONS, getBedDimensions } from './bedGeometry';
import { buildSoilPaths, PATH_CELL_SIZE } from './soilPaths';

const CORNER_RADIUS = 0.24 * PATH_CELL_SIZE;
const SPECK_SIZE = 0.04 * PATH_CELL_SIZE;
const FRONT_EDGE_HEIGHT = BED_PROPORTIONS.frontEdge * PATH_CELL_SIZE;

interface BedFrameProps {
  size: BedSize;
  cellSize: number;
  /** Positioned with `getCellStyle`. */
  children: ReactNode;
}

/** Timber around squares of soil. */
export function BedFrame({ size, cellSize, children }: BedFrameProps): ReactElement {
  const { colors } = useTheme();
  const { widthCells, lengthCells } = size;
  const { soilPath, speckPath } = useMemo(
    () => buildSoilPaths({ widthCells, lengthCells }),
    [widthCells, lengthCells],
  );
  const dimensions = getBedDimensions(size, cellSize);
  const { width, height } = getBedDimensions(size, PATH_CELL_SIZE);

  return (
    <View style={dimensions}>
      <Svg aria-hidden {...dimensions} viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} rx={CORNER_RADIUS} fill={colors.bedFrameShade} />
        <Rect width={width} height={height - FRONT_EDGE_HEIGHT} rx={CORNER_RADIUS} fill={colors.bedFrame} />
        <Path d={soilPath} fill={colors.bedCell} />
        <Path
          d={speckPath}
          fill="none"
          stroke={colors.soilSpeck}
          strokeWidth={SPECK_SIZE}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}
