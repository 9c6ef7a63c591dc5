import type { Reading, SensorId, TimeRange } from '../types/sensors';
import type { StreamEvents, StreamId } from '../types/streams';
import { createEventConverter } from './eventConverter';

function isCompleteValueList(values: (number | null)[]): values is number[] {
  return values.every(Number.isFinite);
}

/**
 * Turns stream events into readings of the chosen sensors. An event belongs to a segment by its
 * time of measurement, so one that arrives late still counts.
 */
export class ReadingPipeline {
  private readonly converter = createEventConverter();
  /** An event is kept only if its `t` is greater than its stream's entry. */
  private readonly lastEventMs = new Map<StreamId, number>();
  private segmentIndex = 0;
  private segmentRange: TimeRange = { startMs: 0, endMs: Infinity };

  /** `originMs` is the monotonic time at which `t` is 0 and segment 0 opens. */
  constructor(
    private readonly sensorIds: readonly SensorId[],
    private readonly originMs: number,
    private readonly onReading: (reading: Reading) => void,
  ) {}

  openSegment(index: number, range: TimeRange): void {
    this.segmentIndex = index;
    this.segmentRange = range;
    this.lastEventMs.clear();
    this.converter.resetGravity();
  }

  closeSegment(endMs: number): void {
    this.segmentRange = { ...this.segmentRange, endMs };
  }

  addEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void {
    const t = Math.floor(event.timestampMs - this.originMs);
    const isCached = t < this.segmentRange.startMs;
    const isDuplicate = t <= (this.lastEventMs.get(streamId) ?? -Infinity);
    if (isCached || isDuplicate) {
      return;
    }
    this.lastEventMs.set(streamId, t);
    if (t >= this.segmentRange.endMs) {
      return;
    }
    for (const { sensorId, values, accuracy = null } of this.converter.convertEvent(
      streamId,
      event,
    )) {
      if (this.sensorIds.includes(sensorId) && isCompleteValueList(values)) {
        this.onReading({ segmentIndex: this.segmentIndex, sensorId, t, values, accuracy });
      }
    }
  }
}
