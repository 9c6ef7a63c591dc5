import type { Reading, SensorId, TimeRange } from '../types/sensors';
import type { StreamEvents, StreamId } from '../types/streams';
import { createEventConverter } from './eventConverter';
import { GravityFilter } from './GravityFilter';

interface PipelineSegment extends TimeRange {
  index: number;
  /** Each segment has its own, because the phone may have turned during the pause. */
  gravityFilter: GravityFilter;
}

function isCompleteValueList(values: (number | null)[]): values is number[] {
  return values.every(Number.isFinite);
}

/**
 * Turns stream events into readings of the chosen sensors. An event belongs to a segment by its
 * time of measurement, so one that arrives late still counts, even after the next Resume.
 */
export class ReadingPipeline {
  private readonly convertEvent = createEventConverter();
  /** An event is kept only if its `t` is greater than its stream's entry. */
  private readonly lastEventMs = new Map<StreamId, number>();
  private readonly segments: PipelineSegment[] = [];

  /** `originMs` is the monotonic time at which `t` is 0 and segment 0 opens. */
  constructor(
    private readonly sensorIds: readonly SensorId[],
    private readonly originMs: number,
    private readonly onReading: (reading: Reading) => void,
  ) {
    this.openSegment(0, { startMs: 0, endMs: Infinity });
  }

  openSegment(index: number, { startMs, endMs }: TimeRange): void {
    this.segments[index] = { index, startMs, endMs, gravityFilter: new GravityFilter() };
  }

  closeSegment(endMs: number): void {
    const segment = this.segments.at(-1);
    if (segment) {
      segment.endMs = endMs;
    }
  }

  addEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void {
    const t = Math.floor(event.timestampMs - this.originMs);
    const isNew = t > (this.lastEventMs.get(streamId) ?? -Infinity);
    if (!isNew) {
      return;
    }
    this.lastEventMs.set(streamId, t);
    const segment = this.findSegment(t);
    if (!segment) {
      return;
    }
    const sensorValues = this.convertEvent(streamId, event, segment.gravityFilter);
    for (const { sensorId, values, accuracy = null } of sensorValues) {
      if (this.sensorIds.includes(sensorId) && isCompleteValueList(values)) {
        this.onReading({ segmentIndex: segment.index, sensorId, t, values, accuracy });
      }
    }
  }

  /** Null before the session, as for a cached fix, and in a pause. */
  private findSegment(t: number): PipelineSegment | null {
    for (let index = this.segments.length - 1; index >= 0; index -= 1) {
      const segment = this.segments[index];
      if (segment && t >= segment.startMs) {
        return t < segment.endMs ? segment : null;
      }
    }
    return null;
  }
}
