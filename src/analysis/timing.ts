import type { Reading } from '../types/sensors';

/** A figure with no sample or interval behind it is null. */
export interface Timing {
  /** The `t` of the first sample. */
  timeToFirstSampleMs: number | null;
  medianIntervalMs: number | null;
  /** The population standard deviation of the intervals. */
  jitterMs: number | null;
  maxIntervalMs: number | null;
}

type IntervalCount = [intervalMs: number, count: number];

function findIntervalAtRank(sortedCounts: readonly IntervalCount[], rank: number): number {
  let cumulativeCount = 0;
  for (const [intervalMs, count] of sortedCounts) {
    cumulativeCount += count;
    if (rank < cumulativeCount) {
      return intervalMs;
    }
  }
  throw new Error(`rank ${rank} is not below the interval count ${cumulativeCount}`);
}

/**
 * Counts the intervals between neighbouring samples of one segment. Intervals are whole
 * milliseconds, so a count for each length gives exact figures without keeping the samples.
 */
export class IntervalDistribution {
  private readonly countsByIntervalMs = new Map<number, number>();
  private firstReading: Reading | null = null;
  private lastReading: Reading | null = null;

  /** Readings must be added in time order. */
  addReadings(readings: readonly Reading[]): void {
    for (const reading of readings) {
      if (this.lastReading?.segmentIndex === reading.segmentIndex) {
        const intervalMs = reading.t - this.lastReading.t;
        this.countsByIntervalMs.set(intervalMs, (this.countsByIntervalMs.get(intervalMs) ?? 0) + 1);
      }
      this.firstReading ??= reading;
      this.lastReading = reading;
    }
  }

  computeTiming(): Timing {
    const timeToFirstSampleMs = this.firstReading?.t ?? null;
    const sortedCounts = [...this.countsByIntervalMs].sort(([a], [b]) => a - b);
    const totalCount = sortedCounts.reduce((sum, [, count]) => sum + count, 0);
    if (totalCount === 0) {
      return { timeToFirstSampleMs, medianIntervalMs: null, jitterMs: null, maxIntervalMs: null };
    }
    const meanMs =
      sortedCounts.reduce((sum, [intervalMs, count]) => sum + count * intervalMs, 0) / totalCount;
    const squaredDeviationSum = sortedCounts.reduce(
      (sum, [intervalMs, count]) => sum + count * (intervalMs - meanMs) ** 2,
      0,
    );
    const lowerMedianMs = findIntervalAtRank(sortedCounts, Math.floor((totalCount - 1) / 2));
    const upperMedianMs = findIntervalAtRank(sortedCounts, Math.floor(totalCount / 2));
    return {
      timeToFirstSampleMs,
      medianIntervalMs: (lowerMedianMs + upperMedianMs) / 2,
      jitterMs: Math.sqrt(squaredDeviationSum / totalCount),
      maxIntervalMs: findIntervalAtRank(sortedCounts, totalCount - 1),
    };
  }

  /** Bin `n` counts the intervals in (n, n + 1] × `binWidthMs`, and the last bin all longer ones. */
  computeHistogram(binWidthMs: number, binCount: number): number[] {
    const binCounts = new Array<number>(binCount).fill(0);
    for (const [intervalMs, count] of this.countsByIntervalMs) {
      const binIndex = Math.min(Math.ceil(intervalMs / binWidthMs), binCount) - 1;
      binCounts[binIndex] = (binCounts[binIndex] ?? 0) + count;
    }
    return binCounts;
  }
}
