import { SENSORS } from '../../sensors/catalog';
import { type ReadingWindow, WINDOW_MS } from '../../sensors/ReadingBuffer';
import type { ChannelId, Reading, SensorId } from '../../types/sensors';
import { DISPLAY_RULES, type DisplayRule, type ValueRange } from './displayRules';
import { roundUpToScaleStep } from './scales';
import { selectColumnExtremes, splitIntoSubpaths } from './traceReadings';

/** Paths use whole tenths of a point, because integers convert to text much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;
/** The share of its span that a trace may fill. */
const MAX_FILL_RATIO = 0.85;
/** Above this density, only the two extremes of each column of about one point are drawn. */
const MAX_READINGS_PER_POINT = 2;

export interface Trace {
  channelId: ChannelId;
  /** The values at the bottom and top of the plot, in displayed units. */
  range: ValueRange;
  path: string;
}

export interface PlotOptions {
  width: number;
  height: number;
  /** Displayed units for one stored unit. */
  unitFactor: number;
}

type Subpaths = readonly (readonly Reading[])[];

function computeExtent(subpaths: Subpaths, channelIndex: number, unitFactor: number): ValueRange {
  let min = Infinity;
  let max = -Infinity;
  for (const subpath of subpaths) {
    for (const reading of subpath) {
      const value = reading.values[channelIndex] ?? NaN;
      min = value < min ? value : min;
      max = value > max ? value : max;
    }
  }
  return min <= max ? { min: min * unitFactor, max: max * unitFactor } : { min: 0, max: 0 };
}

/** Centres `span` on a round value near the middle of `extent`, so the labels are short and steady. */
function computeAxisRange(extent: ValueRange, span: number, { bounds }: DisplayRule): ValueRange {
  const step = roundUpToScaleStep(span / 12);
  const min = Math.round((extent.min + extent.max) / 2 / step) * step - span / 2;
  if (!bounds) {
    return { min, max: min + span };
  }
  const boundedMin = Math.max(bounds.min, Math.min(min, bounds.max - span));
  return { min: boundedMin, max: Math.min(boundedMin + span, bounds.max) };
}

/** All channels share one span, so that their amplitudes can be compared by height. */
export function buildTraces(
  sensorId: SensorId,
  { readings, endMs }: ReadingWindow,
  plot: PlotOptions,
): Trace[] {
  const { channels, unit } = SENSORS[sensorId];
  const rule = DISPLAY_RULES[sensorId];
  // An angle that changes by more than half a turn has wrapped round.
  const jumpLimit = unit === '°' ? 180 : Infinity;
  const startMs = endMs - WINDOW_MS;
  const xScale = (plot.width * PATH_UNITS_PER_POINT) / WINDOW_MS;

  function buildPath(subpaths: Subpaths, channelIndex: number, range: ValueRange): string {
    const yScale = (plot.height * PATH_UNITS_PER_POINT) / (range.max - range.min);
    let path = '';
    for (const subpath of subpaths) {
      let previousValue: number | null = null;
      for (const reading of subpath) {
        const value = (reading.values[channelIndex] ?? NaN) * plot.unitFactor;
        const x = Math.round((reading.t - startMs) * xScale);
        const y = Math.round((range.max - value) * yScale);
        if (previousValue === null || Math.abs(value - previousValue) > jumpLimit) {
          // The short line makes an isolated sample visible as a dot.
          path += `M${x} ${y}h1`;
        } else {
          path += rule.isStepped ? `H${x}V${y}` : `L${x} ${y}`;
        }
        previousValue = value;
      }
    }
    return path;
  }

  const allSubpaths = splitIntoSubpaths(readings);
  const isDense = readings.length > MAX_READINGS_PER_POINT * plot.width;
  const columnMs = Math.ceil(WINDOW_MS / plot.width);
  const series = channels.map((channelId, channelIndex) => {
    const subpaths = isDense
      ? allSubpaths.map(subpath => selectColumnExtremes(subpath, channelIndex, columnMs))
      : allSubpaths;
    return { channelId, subpaths, extent: computeExtent(subpaths, channelIndex, plot.unitFactor) };
  });
  const largestSwing = Math.max(...series.map(({ extent }) => extent.max - extent.min));
  const span =
    2 *
    roundUpToScaleStep(Math.max(rule.minSpan * plot.unitFactor, largestSwing / MAX_FILL_RATIO) / 2);

  return series.map(({ channelId, subpaths, extent }, channelIndex) => {
    const range = computeAxisRange(extent, span, rule);
    return { channelId, range, path: buildPath(subpaths, channelIndex, range) };
  });
}
