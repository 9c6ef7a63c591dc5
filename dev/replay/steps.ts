import type { StreamId } from '../../src/types/streams';
import type { RecordedEvent, Recording } from './recording';

type ReplayStep =
  | { type: 'pause' | 'resume'; timeMs: number }
  | { type: 'event'; timeMs: number; streamId: StreamId; event: RecordedEvent };

function listEventSteps(streamId: StreamId, events: readonly RecordedEvent[]): ReplayStep[] {
  let timeMs = 0;
  return events.map(event => {
    // An event whose timestamp has passed is delivered right after the previous one.
    timeMs = Math.max(timeMs, event.timestampMs);
    return { type: 'event', timeMs, streamId, event };
  });
}

/** Returns everything that happens between Start and Stop, in order. */
export function listReplaySteps({ pauses, streams, durationMs }: Recording): ReplayStep[] {
  const commandSteps = pauses.flatMap(({ startMs, endMs }): ReplayStep[] => [
    { type: 'pause', timeMs: startMs },
    { type: 'resume', timeMs: endMs },
  ]);
  const eventSteps = [...streams].flatMap(([streamId, events]) => listEventSteps(streamId, events));
  // The sort is stable, so a command precedes the events of the same instant.
  return [...commandSteps, ...eventSteps]
    .filter(({ timeMs }) => timeMs < durationMs)
    .sort((a, b) => a.timeMs - b.timeMs);
}
