import { SENSORS } from '../../sensors/catalog';
import { type ReadingWindow, WINDOW_MS } from '../../sensors/ReadingBuffer';
import type { ChannelId, Reading, SensorId } from '../../types/sensors';
import { DISPLAY_RULES, type DisplayRule, type ValueRange } from './displayRules';
import { clampValue, roundUpToScaleStep } from './scales';

/** Paths use whole tenths of a point, because integers convert to text much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10;
/** The share of its span that a trace may fill. */
const MAX_FILL_RATIO = 0.85;
/** A trace breaks at a gap of this many median intervals, kept within `GAP_LIMIT_RANGE_MS`. */
const GAP_INTERVAL_COUNT = 2.5;
const GAP_LIMIT_RANGE_MS = { min: 200, max: 3000 };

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

function computeGapLimitMs(readings: readonly Reading[]): number {
  const intervalsMs = new Int32Array(Math.max(0, readings.length - 1));
  for (let index = 0; index < intervalsMs.length; index += 1) {
    intervalsMs[index] = (readings[index + 1]?.t ?? 0) - (readings[index]?.t ?? 0);
  }
  const medianMs = intervalsMs.sort()[Math.floor(intervalsMs.length / 2)] ?? 0;
  return clampValue(GAP_INTERVAL_COUNT * medianMs, GAP_LIMIT_RANGE_MS.min, GAP_LIMIT_RANGE_MS.max);
}

function computeExtent(values: readonly number[]): ValueRange {
  return values.length === 0
    ? { min: 0, max: 0 }
    : { min: Math.min(...values), max: Math.max(...values) };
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

/** All channels share one span. With a scale each, noise on a still axis would look like a swing. */
export function buildTraces(
  sensorId: SensorId,
  { readings, endMs }: ReadingWindow,
  plot: PlotOptions,
): Trace[] {
  const { channels, unit } = SENSORS[sensorId];
  const rule = DISPLAY_RULES[sensorId];
  const gapLimitMs = computeGapLimitMs(readings);
  // An angle that changes by more than half a turn has wrapped round.
  const jumpLimit = unit === '°' ? 180 : Infinity;
  const startMs = endMs - WINDOW_MS;
  const xScale = (plot.width * PATH_UNITS_PER_POINT) / WINDOW_MS;

  function buildPath(values: readonly number[], range: ValueRange): string {
    const yScale = (plot.height * PATH_UNITS_PER_POINT) / (range.max - range.min);
    let path = '';
    readings.forEach((reading, index) => {
      const value = values[index] ?? 0;
      const previous = readings[index - 1];
      const x = Math.round((reading.t - startMs) * xScale);
      const y = Math.round((range.max - value) * yScale);
      const isContinuous =
        previous?.segmentIndex === reading.segmentIndex &&
        reading.t - previous.t <= gapLimitMs &&
        Math.abs(value - (values[index - 1] ?? 0)) <= jumpLimit;
      if (isContinuous) {
        path += rule.isStepped ? `H${x}V${y}` : `L${x} ${y}`;
      } else {
        // The short line makes an isolated sample visible as a dot.
        path += `M${x} ${y}h1`;
      }
    });
    return path;
  }

  const series = channels.map((channelId, channelIndex) => {
    const values = readings.map(reading => (reading.values[channelIndex] ?? 0) * plot.unitFactor);
    return { channelId, values, extent: computeExtent(values) };
  });
  const largestSwing = Math.max(...series.map(({ extent }) => extent.max - extent.min));
  const span =
    2 *
    roundUpToScaleStep(Math.max(rule.minSpan * plot.unitFactor, largestSwing / MAX_FILL_RATIO) / 2);

  return series.map(({ channelId, values, extent }) => {
    const range = computeAxisRange(extent, span, rule);
    return { channelId, range, path: buildPath(values, range) };
  });
}
