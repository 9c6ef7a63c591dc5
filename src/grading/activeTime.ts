import type { TimeRange } from '../types/sensors';

/** Sums the time that `segments` cover before `untilMs`. */
export function sumActiveMs(segments: readonly TimeRange[], untilMs = Infinity): number {
  return segments.reduce(
    (sum, { startMs, endMs }) => sum + Math.max(0, Math.min(endMs, untilMs) - startMs),
    0,
  );
}
