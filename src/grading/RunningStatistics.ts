import { haveEqualValues } from '../sensors/readings';
import type { Reading, TimeRange } from '../types/sensors';
import type { SensorFigures } from '../types/sessions';
import { sumActiveMs } from './activeTime';

interface IntervalCoverage {
  /** Expected intervals of the segment that contain a sample. */
  coveredCount: number;
  lastCoveredIndex: number;
}

/** Accumulates one sensor's figures without keeping its samples. */
export class RunningStatistics {
  private readonly coverageBySegment = new Map<number, IntervalCoverage>();
  private sampleCount = 0;
  private accuracyCount = 0;
  private accuracySum = 0;
  private firstReading: Reading | null = null;
  private hasChanged = false;

  constructor(private readonly minRateHz: number) {}

  /** Readings must be added in time order. */
  addReading(reading: Reading, segmentStartMs: number): void {
    this.sampleCount += 1;
    this.firstReading ??= reading;
    this.hasChanged ||= !haveEqualValues(reading, this.firstReading);
    if (reading.accuracy !== null) {
      this.accuracyCount += 1;
      this.accuracySum += reading.accuracy;
    }

    const intervalIndex = this.countWholeIntervals(reading.t - segmentStartMs);
    const coverage = this.coverageBySegment.get(reading.segmentIndex);
    if (!coverage) {
      this.coverageBySegment.set(reading.segmentIndex, {
        coveredCount: 1,
        lastCoveredIndex: intervalIndex,
      });
    } else if (intervalIndex > coverage.lastCoveredIndex) {
      coverage.coveredCount += 1;
      coverage.lastCoveredIndex = intervalIndex;
    }
  }

  /** `segments` are in index order and contain every reading that was added. */
  computeFigures(segments: readonly TimeRange[]): SensorFigures {
    const activeMs = sumActiveMs(segments);
    return {
      samples: this.sampleCount,
      achievedHz: activeMs === 0 ? 0 : (this.sampleCount * 1000) / activeMs,
      dropoutPct: this.computeDropoutPct(segments),
      meanAccuracy: this.accuracyCount === 0 ? null : this.accuracySum / this.accuracyCount,
      firstSampleDelayMs: this.firstReading ? sumActiveMs(segments, this.firstReading.t) : null,
      isConstant: this.sampleCount > 1 && !this.hasChanged,
    };
  }

  private computeDropoutPct(segments: readonly TimeRange[]): number {
    let expectedCount = 0;
    let coveredCount = 0;
    segments.forEach(({ startMs, endMs }, segmentIndex) => {
      const wholeCount = this.countWholeIntervals(endMs - startMs);
      const coverage = this.coverageBySegment.get(segmentIndex);
      expectedCount += wholeCount;
      if (coverage) {
        const endsInPartialInterval = coverage.lastCoveredIndex >= wholeCount;
        coveredCount += coverage.coveredCount - (endsInPartialInterval ? 1 : 0);
      }
    });
    return expectedCount === 0 ? 0 : (100 * (expectedCount - coveredCount)) / expectedCount;
  }

  private countWholeIntervals(durationMs: number): number {
    return Math.floor((durationMs * this.minRateHz) / 1000);
  }
}
