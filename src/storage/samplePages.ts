import type { Sample } from '../types/sensors';
import type { Segment, SensorResult } from '../types/sessions';
import type { SessionStore } from './SessionStore';

const PAGE_SAMPLE_COUNT = 500;

/** Passes every sample of `result` to `onPage` in time order, holding one page at a time. */
export async function forEachSamplePage(
  store: Pick<SessionStore, 'readSamples'>,
  result: SensorResult,
  segments: readonly Segment[],
  onPage: (samples: Sample[]) => void | Promise<void>,
): Promise<void> {
  if (result.samples === 0) {
    return;
  }
  const pageMs = Math.ceil(PAGE_SAMPLE_COUNT / result.achievedHz) * 1000;
  for (const segment of segments) {
    for (let startMs = segment.startMs; startMs < segment.endMs; startMs += pageMs) {
      const endMs = Math.min(startMs + pageMs, segment.endMs);
      await onPage(await store.readSamples(result.sessionId, result.sensorId, { startMs, endMs }));
    }
  }
}
