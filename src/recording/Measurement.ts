import { PathBuilder } from '../analysis/PathBuilder';
import { sumActiveMs } from '../grading/activeTime';
import { computeOutcome } from '../grading/verdict';
import type { ReadingWindow } from '../sensors/ReadingBuffer';
import { ReadingPipeline } from '../sensors/ReadingPipeline';
import type { MapContent } from '../types/map';
import type { SensorId } from '../types/sensors';
import type { Session, SessionState } from '../types/sessions';
import type { StreamEvents, StreamFault, StreamId } from '../types/streams';
import type { Batch } from './BatchWriter';
import { RequirementTracker } from './RequirementTracker';
import type { RunSetup } from './runSetup';
import { SegmentTimeline } from './SegmentTimeline';

/** The data of a run from the end of its warm-up: events go in, and batches come out. */
export class Measurement {
  private readonly startDate: Date;
  private readonly timeline: SegmentTimeline;
  private readonly trackers = new Map<SensorId, RequirementTracker>();
  private readonly pipeline: ReadingPipeline;
  private readonly pathBuilder = new PathBuilder();
  private endDate: Date | null = null;

  constructor(private readonly setup: RunSetup) {
    const { clock } = setup.services;
    for (const requirement of setup.situation.requirements) {
      this.trackers.set(requirement.sensorId, new RequirementTracker(requirement, setup));
    }
    this.startDate = new Date(clock.getWallTimeMs());
    this.timeline = new SegmentTimeline(setup.sessionId, clock);
    this.pipeline = new ReadingPipeline(
      [...this.trackers.keys()],
      this.timeline.originMs,
      reading => this.getTracker(reading.sensorId).addReading(reading),
    );
  }

  openSegment(): void {
    const segment = this.timeline.openSegment();
    this.pipeline.openSegment(segment.index, segment);
  }

  closeSegment(): void {
    this.timeline.closeSegment();
    this.pipeline.closeSegment(this.timeline.getEndMs());
  }

  endSession(): void {
    this.closeSegment();
    this.endDate = new Date(this.setup.services.clock.getWallTimeMs());
  }

  addEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void {
    this.pipeline.addEvent(streamId, event);
  }

  addFault(streamId: StreamId, fault: StreamFault): void {
    this.trackers.forEach(tracker => tracker.addFault(streamId, fault));
  }

  getActiveMs(): number {
    return sumActiveMs(this.timeline.listSegments());
  }

  readWindow(sensorId: SensorId): ReadingWindow {
    return this.getTracker(sensorId).buffer.readWindow(this.timeline.getEndMs());
  }

  listPolylines(): MapContent['polylines'] {
    return this.pathBuilder.listPolylines();
  }

  /** Returns the readings since the previous batch, with the record that includes them. */
  takeBatch(state: SessionState): Batch {
    const { sessionId, situation, services } = this.setup;
    const segments = this.timeline.listSegments();
    const trackers = [...this.trackers.values()];
    const readings = trackers.flatMap(tracker => tracker.takeReadings(segments));
    const results = trackers.map(tracker => tracker.computeResult(segments));
    this.pathBuilder.addReadings(readings.filter(reading => reading.sensorId === 'latLon'));

    const session: Session = {
      id: sessionId,
      situationId: situation.id,
      label: '',
      note: '',
      startedAt: this.startDate.toISOString(),
      endedAt: this.endDate?.toISOString() ?? null,
      // A unary minus would give -0 in UTC.
      utcOffsetMinutes: 0 - this.startDate.getTimezoneOffset(),
      activeMs: sumActiveMs(segments),
      pauseCount: segments.length - 1,
      state,
      ...computeOutcome(results),
      deviceModel: services.deviceInfo.model,
      platform: services.deviceInfo.platform,
      osVersion: services.deviceInfo.osVersion,
      appVersion: services.deviceInfo.appVersion,
    };
    return { record: { session, segments, results }, readings };
  }

  private getTracker(sensorId: SensorId): RequirementTracker {
    const tracker = this.trackers.get(sensorId);
    if (!tracker) {
      throw new Error(
        `Situation "${this.setup.situation.id}" does not require sensorId "${sensorId}"`,
      );
    }
    return tracker;
  }
}
