import type { Reading } from '../../types/sensors';
import { clampValue } from './scales';

/** A trace breaks at a gap of this many median intervals, kept within `GAP_LIMIT_RANGE_MS`. */
const GAP_INTERVAL_COUNT = 2.5;
const GAP_LIMIT_RANGE_MS = { min: 200, max: 3000 };

interface Column {
  endMs: number;
  min: number;
  max: number;
  /** The readings that have the values `min` and `max`. */
  lowest: Reading;
  highest: Reading;
}

function computeGapLimitMs(readings: readonly Reading[]): number {
  const intervalsMs: number[] = [];
  let previous: Reading | undefined;
  for (const reading of readings) {
    if (previous) {
      intervalsMs.push(reading.t - previous.t);
    }
    previous = reading;
  }
  const medianMs = new Int32Array(intervalsMs).sort()[Math.floor(intervalsMs.length / 2)];
  const { min, max } = GAP_LIMIT_RANGE_MS;
  return medianMs === undefined ? min : clampValue(GAP_INTERVAL_COUNT * medianMs, min, max);
}

/** Splits `readings` at each pause and each gap. */
export function splitIntoSubpaths(readings: readonly Reading[]): Reading[][] {
  const subpaths: Reading[][] = [];
  let subpath: Reading[] = [];
  let previous: Reading | undefined;
  let gapLimitMs: number | undefined;

  function isGap(intervalMs: number): boolean {
    if (intervalMs <= GAP_LIMIT_RANGE_MS.min) {
      return false;
    }
    // The limit takes a sort, which a fast sensor without a gap never needs.
    gapLimitMs ??= computeGapLimitMs(readings);
    return intervalMs > gapLimitMs;
  }

  for (const reading of readings) {
    if (previous?.segmentIndex !== reading.segmentIndex || isGap(reading.t - previous.t)) {
      subpath = [];
      subpaths.push(subpath);
    }
    subpath.push(reading);
    previous = reading;
  }
  return subpaths;
}

/**
 * Returns the lowest and the highest reading of each column, in time order, so every peak is kept.
 * Columns are fixed in `t`, not on the screen, so a trace keeps its shape as it scrolls.
 */
export function selectColumnExtremes(
  readings: readonly Reading[],
  channelIndex: number,
  columnMs: number,
): Reading[] {
  const columns: Column[] = [];
  let column: Column | undefined;
  for (const reading of readings) {
    const value = reading.values[channelIndex] ?? NaN;
    if (!column || reading.t >= column.endMs) {
      const endMs = (Math.floor(reading.t / columnMs) + 1) * columnMs;
      column = { endMs, min: value, max: value, lowest: reading, highest: reading };
      columns.push(column);
    } else if (value < column.min) {
      column.min = value;
      column.lowest = reading;
    } else if (value > column.max) {
      column.max = value;
      column.highest = reading;
    }
  }

  const extremes: Reading[] = [];
  for (const { lowest, highest } of columns) {
    if (lowest.t < highest.t) {
      extremes.push(lowest, highest);
    } else {
      extremes.push(highest, lowest);
    }
  }
  return extremes;
}
