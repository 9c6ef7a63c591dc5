import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { IntervalDistribution } from '../../analysis/timing';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useLocale } from '../../hooks/useLocale';
import { Column } from '../common/layout';
import { HorizontalAxis } from '../displays/axes';

/** The marked interval lies in the middle of the axis. */
const BINS_PER_MARKED_INTERVAL = 8;
const BIN_COUNT = 2 * BINS_PER_MARKED_INTERVAL;
const HEIGHT = 72;
const BAR_GAP = 4;
const EMPTY_BAR_HEIGHT = 2;
/** One long gap among thousands of intervals must still be visible. */
const MIN_BAR_HEIGHT = 5;

interface IntervalHistogramProps {
  distribution: IntervalDistribution;
  markedIntervalMs: number;
  /** True when intervals longer than the marked one miss a requirement. */
  isLimit: boolean;
  markerLabel: string;
  spokenLabel: string;
}

export function IntervalHistogram({
  distribution,
  markedIntervalMs,
  isLimit,
  markerLabel,
  spokenLabel,
}: IntervalHistogramProps) {
  const { formatNumber } = useLocale();
  const { colors } = useTheme();
  const { width, handleLayout } = useLayoutWidth();
  const binWidthMs = markedIntervalMs / BINS_PER_MARKED_INTERVAL;
  const binCounts = distribution.computeHistogram(binWidthMs, BIN_COUNT);
  const maxCount = Math.max(...binCounts);
  const barPitch = width / BIN_COUNT;

  return (
    <Column $gap={4} onLayout={handleLayout} accessible role="img" aria-label={spokenLabel}>
      <Svg width="100%" height={HEIGHT}>
        {binCounts.map((count, binIndex) => {
          const height =
            count === 0 ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (HEIGHT * count) / maxCount);
          const color =
            isLimit && binIndex >= BINS_PER_MARKED_INTERVAL ? colors.warning : colors.accent;
          return (
            <Rect
              key={binIndex}
              x={binIndex * barPitch + BAR_GAP / 2}
              y={HEIGHT - height}
              width={barPitch - BAR_GAP}
              height={height}
              rx={Math.min(3, height / 2)}
              fill={count === 0 ? colors.outline : color}
            />
          );
        })}
        <Path d={`M${width / 2} 0V${HEIGHT}`} stroke={colors.mutedText} strokeDasharray={[3, 3]} />
      </Svg>
      <HorizontalAxis
        start={formatNumber(0)}
        middle={markerLabel}
        end={`${formatNumber(BIN_COUNT * binWidthMs)}+`}
      />
    </Column>
  );
}
