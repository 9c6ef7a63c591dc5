import type { Reading, TimeRange } from '../../src/types/sensors';

export function sumNumbers(numbers: readonly number[]) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** The grading formulas applied to all samples at once, sharing no code with the app. */
export function computeDirectFigures(
  readings: readonly Reading[],
  segments: readonly TimeRange[],
  minRateHz: number,
) {
  const intervalMs = 1000 / minRateHz;
  let expectedCount = 0;
  let emptyCount = 0;
  for (const segment of segments) {
    for (
      let startMs = segment.startMs;
      startMs + intervalMs <= segment.endMs;
      startMs += intervalMs
    ) {
      expectedCount += 1;
      emptyCount += readings.some(({ t }) => t >= startMs && t < startMs + intervalMs) ? 0 : 1;
    }
  }
  const activeMs = sumNumbers(segments.map(({ startMs, endMs }) => endMs - startMs));
  const accuracies = readings.flatMap(({ accuracy }) => accuracy ?? []);
  return {
    samples: readings.length,
    achievedHz: activeMs === 0 ? 0 : (1000 * readings.length) / activeMs,
    dropoutPct: expectedCount === 0 ? 0 : (100 * emptyCount) / expectedCount,
    meanAccuracy: accuracies.length === 0 ? null : sumNumbers(accuracies) / accuracies.length,
  };
}
