import { computeGrade } from '../grading/grade';
import { RunningStatistics } from '../grading/RunningStatistics';
import { getSensorInfo } from '../sensors/availability';
import { listRequiredStreamIds, SENSORS } from '../sensors/catalog';
import { planStreamRates } from '../sensors/rates';
import { ReadingBuffer } from '../sensors/ReadingBuffer';
import type { Reading } from '../types/sensors';
import type { Requirement, Segment, SensorResult } from '../types/sessions';
import type { StreamFault, StreamId } from '../types/streams';
import { listSensorRequests, type RunSetup } from './runSetup';

/** Follows one required sensor through a run: its last 10 s, its next batch and its result. */
export class RequirementTracker {
  readonly buffer = new ReadingBuffer();
  private readonly statistics: RunningStatistics;
  private readonly requestedHz: number;
  private pendingReadings: Reading[] = [];
  private fault: StreamFault | null = null;

  constructor(
    private readonly requirement: Requirement,
    private readonly setup: RunSetup,
  ) {
    const streamRates = planStreamRates(listSensorRequests(setup.situation));
    this.requestedHz = streamRates.get(SENSORS[requirement.sensorId].primaryStreamId) ?? 0;
    this.statistics = new RunningStatistics(requirement.minRateHz);
  }

  addReading(reading: Reading): void {
    this.buffer.addReading(reading);
    this.pendingReadings.push(reading);
  }

  addFault(streamId: StreamId, fault: StreamFault): void {
    if (listRequiredStreamIds(this.requirement.sensorId).includes(streamId)) {
      this.fault = fault;
    }
  }

  /**
   * Removes the pending readings that lie inside `segments`, and counts them. Counting here, not on
   * arrival, keeps each stored result equal to a calculation over the stored samples.
   */
  takeReadings(segments: readonly Segment[]): Reading[] {
    const takenReadings: Reading[] = [];
    const laterReadings: Reading[] = [];
    for (const reading of this.pendingReadings) {
      const segment = segments[reading.segmentIndex];
      if (segment && reading.t < segment.endMs) {
        this.statistics.addReading(reading, segment.startMs);
        takenReadings.push(reading);
      } else if (segment?.endedAt === null) {
        laterReadings.push(reading);
      }
    }
    this.pendingReadings = laterReadings;
    return takenReadings;
  }

  computeResult(segments: readonly Segment[]): SensorResult {
    const { requirement, requestedHz, fault } = this;
    const { status, hardware } = getSensorInfo(requirement.sensorId, this.setup.streamInfos);
    const figures = this.statistics.computeFigures(segments);
    return {
      sessionId: this.setup.sessionId,
      sensorId: requirement.sensorId,
      available: status === 'available',
      ...figures,
      grade: computeGrade(figures, requirement),
      requirement,
      requestedHz,
      status,
      fault,
      hardware,
    };
  }
}
