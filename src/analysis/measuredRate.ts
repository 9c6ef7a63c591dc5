import type { ReadingWindow } from '../sensors/ReadingBuffer';

/** Silence up to this many mean intervals is the normal wait for a sample and its delivery. */
const TOLERATED_INTERVAL_COUNT = 2;

/**
 * Divides by the time that the readings span, not by the window's length, so the rate is right from
 * the second sample. Longer silence extends that time, so the rate falls when samples stop.
 */
export function computeMeasuredRateHz({ readings, endMs }: ReadingWindow): number | null {
  const firstReading = readings.at(0);
  const lastReading = readings.at(-1);
  if (!firstReading || !lastReading || firstReading === lastReading) {
    return null;
  }
  const intervalCount = readings.length - 1;
  const spanMs = lastReading.t - firstReading.t;
  const toleratedMs = (TOLERATED_INTERVAL_COUNT * spanMs) / intervalCount;
  const overdueMs = Math.max(0, endMs - lastReading.t - toleratedMs);
  return (intervalCount * 1000) / (spanMs + overdueMs);
}
