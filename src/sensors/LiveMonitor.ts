import type { Reading } from '../types/sensors';
import type { Services } from '../types/services';
import type { StreamFault, Unsubscribe } from '../types/streams';
import type { StreamInfos } from './availability';
import { listRequiredStreamIds } from './catalog';
import type { SensorRequest } from './rates';
import { ReadingBuffer, type ReadingWindow } from './ReadingBuffer';
import { ReadingPipeline } from './ReadingPipeline';
import { haveEqualValues } from './readings';
import { subscribeToSensors } from './subscriptions';

/** No sensor is requested below 1 Hz, so this is at least two missed samples. */
const STALE_AFTER_MS = 3000;

export type LiveStatus = 'waiting' | 'live' | 'stale';

/** Measures one sensor for Live view. It keeps 10 s of readings and stores nothing. */
export class LiveMonitor {
  private readonly buffer = new ReadingBuffer();
  private readonly originMs: number;
  private lastReading: Reading | null = null;
  private firstReadingMs: number | null = null;
  private lastChangeMs: number | null = null;
  private fault: StreamFault | null = null;

  constructor(
    private readonly services: Pick<Services, 'sensorSource' | 'clock'>,
    private readonly request: SensorRequest,
  ) {
    this.originMs = services.clock.getMonotonicMs();
  }

  startMeasuring(streamInfos: StreamInfos): Unsubscribe {
    const { sensorId } = this.request;
    const pipeline = new ReadingPipeline([sensorId], this.originMs, reading =>
      this.addReading(reading),
    );
    return subscribeToSensors(this.services.sensorSource, [this.request], streamInfos, {
      onEvent: (streamId, event) => pipeline.addEvent(streamId, event),
      onFault: (streamId, fault) => {
        if (listRequiredStreamIds(sensorId).includes(streamId)) {
          this.fault = fault;
        }
      },
    }).unsubscribe;
  }

  readWindow(): ReadingWindow {
    return this.buffer.readWindow(this.getElapsedMs());
  }

  getStatus(): LiveStatus {
    if (!this.lastReading) {
      return 'waiting';
    }
    return this.getElapsedMs() - this.lastReading.t > STALE_AFTER_MS ? 'stale' : 'live';
  }

  /** The fault since the latest reading, if any. */
  getFault(): StreamFault | null {
    return this.fault;
  }

  getTimeToFirstSampleMs(): number | null {
    return this.firstReadingMs;
  }

  /** Null until a reading differs from the one before it. */
  getTimeSinceChangeMs(): number | null {
    return this.lastChangeMs === null ? null : this.getElapsedMs() - this.lastChangeMs;
  }

  private getElapsedMs(): number {
    return this.services.clock.getMonotonicMs() - this.originMs;
  }

  private addReading(reading: Reading): void {
    if (this.lastReading && !haveEqualValues(reading, this.lastReading)) {
      this.lastChangeMs = reading.t;
    }
    this.firstReadingMs ??= reading.t;
    this.lastReading = reading;
    this.fault = null;
    this.buffer.addReading(reading);
  }
}
