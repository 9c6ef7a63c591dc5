import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { getChannelColor } from '../../theme/statusColors';
import { PATH_UNITS_PER_POINT, type Trace } from './waveformGeometry';

const GRID_COLUMN_COUNT = 10;
/** Room for the stroke of a trace that touches an edge, in points. */
const PLOT_PADDING = 2;

interface TracePlotProps {
  trace: Trace;
  width: number;
  height: number;
}

function buildGridPath(width: number, height: number): string {
  const columnLines = Array.from(
    { length: GRID_COLUMN_COUNT + 1 },
    (_value, index) => `M${Math.round((index * width) / GRID_COLUMN_COUNT)} 0V${height}`,
  );
  return `${columnLines.join('')}M0 ${height / 2}H${width}`;
}

export function TracePlot({ trace, width, height }: TracePlotProps) {
  const { colors } = useTheme();
  const viewBox = [
    -PLOT_PADDING,
    -PLOT_PADDING,
    width + 2 * PLOT_PADDING,
    height + 2 * PLOT_PADDING,
  ];
  return (
    <Svg
      width="100%"
      height={height + 2 * PLOT_PADDING}
      viewBox={viewBox.map(length => length * PATH_UNITS_PER_POINT).join(' ')}
    >
      <Path
        d={buildGridPath(width * PATH_UNITS_PER_POINT, height * PATH_UNITS_PER_POINT)}
        fill="none"
        stroke={colors.outline}
        strokeWidth={0.75 * PATH_UNITS_PER_POINT}
      />
      <Path
        testID={`trace-${trace.channelId}`}
        d={trace.path}
        fill="none"
        stroke={colors[getChannelColor(trace.channelId)]}
        strokeWidth={1.75 * PATH_UNITS_PER_POINT}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
