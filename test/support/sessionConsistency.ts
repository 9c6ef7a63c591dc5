import { SENSORS } from '../../src/sensors/catalog';
import type { SessionStore } from '../../src/storage/SessionStore';
import { computeDirectFigures, sumNumbers } from './directFigures';
import { SESSION_ID, WHOLE_SESSION } from './records';
import type { DeliveredEvent } from './testRun';

interface StoredRun {
  store: SessionStore;
  deliveredEvents: readonly DeliveredEvent[];
}

/**
 * Checks a run of `startTestRun`: `activeMs` is the sum of the segments, the samples are exactly the
 * events measured inside them, and each result equals a direct calculation over its samples.
 */
export async function expectConsistentSession({ store, deliveredEvents }: StoredRun) {
  const { session, segments, results } = await store.readRecord(SESSION_ID);
  expect(session.activeMs).toBe(sumNumbers(segments.map(({ startMs, endMs }) => endMs - startMs)));
  expect(session.pauseCount).toBe(segments.length - 1);

  for (const result of results) {
    const timesMs = deliveredEvents
      .filter(({ streamId }) => streamId === SENSORS[result.sensorId].primaryStreamId)
      .map(({ timestampMs }) => Math.floor(timestampMs));
    const expectedKeys = segments.flatMap(({ index, startMs, endMs }) =>
      timesMs.filter(t => t >= startMs && t < endMs).map(t => `${index}:${t}`),
    );
    const samples = await store.readSamples(SESSION_ID, result.sensorId, WHOLE_SESSION);
    expect(samples.map(({ segmentIndex, t }) => `${segmentIndex}:${t}`)).toEqual(expectedKeys);
    expect(result).toMatchObject(
      computeDirectFigures(samples, segments, result.requirement.minRateHz),
    );
  }
}
