import { createStore } from 'zustand/vanilla';
import { waitForDelay } from '../sensors/clock';
import type { ReadingWindow } from '../sensors/ReadingBuffer';
import { type StreamSubscription, subscribeToSensors } from '../sensors/subscriptions';
import type { SensorId } from '../types/sensors';
import type { StreamEvents, StreamFault, StreamId, Unsubscribe } from '../types/streams';
import { BatchTimer } from './BatchTimer';
import { type Batch, BatchWriter } from './BatchWriter';
import { Measurement } from './Measurement';
import { listSensorRequests, type RunSetup } from './runSetup';
import {
  INITIAL_RUN_STATE,
  markStreamDelivering,
  markStreamFault,
  markStreamsWaiting,
  type RunPhase,
} from './runState';
import { MAX_ACTIVE_MS } from './SegmentTimeline';

const BATCH_INTERVAL_MS = 1000;
const WRITE_ERROR_FAILURE_COUNT = 3;
/** Time for events that are already measured to reach JavaScript, after Stop or after a stall. */
export const DELIVERY_DELAY_MS = 250;

/** The state machine of one run. A command that does not apply to the current phase does nothing. */
export class Recorder {
  readonly state = createStore(() => INITIAL_RUN_STATE);
  private readonly writer: BatchWriter;
  private readonly batchTimer: BatchTimer;
  private measurement: Measurement | null = null;
  private subscription: StreamSubscription | null = null;
  private unsubscribeFromForeground: Unsubscribe | null = null;
  /** An event measured before this monotonic time comes from a cache. */
  private freshAfterMs = 0;

  constructor(private readonly setup: RunSetup) {
    this.writer = new BatchWriter(setup.store);
    this.batchTimer = new BatchTimer(setup.services.clock, DELIVERY_DELAY_MS);
  }

  /** Subscribes, and calls `startMeasuring` once every stream has delivered a fresh event. */
  startWarmUp(): void {
    if (!this.isInPhase('idle')) {
      return;
    }
    const { services, situation, streamInfos } = this.setup;
    services.lifecycle.setKeepAwake(true);
    this.unsubscribeFromForeground = services.lifecycle.subscribeToForeground(isInForeground =>
      this.handleForegroundChange(isInForeground),
    );
    this.subscription = subscribeToSensors(
      services.sensorSource,
      listSensorRequests(situation),
      streamInfos,
      {
        onEvent: (streamId, event) => this.handleEvent(streamId, event),
        onFault: (streamId, fault) => this.handleFault(streamId, fault),
      },
    );
    this.requireFreshEvents();
    this.state.setState({ phase: 'warming_up' });
    this.startMeasuringIfReady();
  }

  /** Ends the warm-up and opens segment 0. */
  async startMeasuring(): Promise<void> {
    if (this.isInPhase('warming_up') && this.canOpenSegment()) {
      this.measurement = new Measurement(this.setup);
      await this.openSegment(this.measurement);
    }
  }

  async pauseRun(): Promise<void> {
    if (this.measurement && this.isInPhase('running')) {
      this.measurement.closeSegment();
      this.state.setState({ phase: 'paused' });
      await this.writeBatch(this.measurement.takeBatch('paused'));
    }
  }

  async resumeRun(): Promise<void> {
    if (this.measurement && this.isInPhase('paused') && this.canOpenSegment()) {
      await this.openSegment(this.measurement);
    }
  }

  /** Saves the session. During the warm-up there is no session yet, and the run is cancelled. */
  async stopRun(): Promise<void> {
    if (this.isInPhase('warming_up')) {
      this.releaseResources();
      this.state.setState({ phase: 'cancelled' });
    } else if (this.measurement && this.isInPhase('running', 'paused')) {
      this.measurement.endSession();
      this.batchTimer.cancelTimer();
      this.state.setState({ phase: 'saving' });
      await waitForDelay(this.setup.services.clock, DELIVERY_DELAY_MS);
      this.releaseResources();
      await this.writeBatch(this.measurement.takeBatch('completed'));
      this.finishSaving();
    }
  }

  async retrySave(): Promise<void> {
    if (this.isInPhase('save_failed')) {
      this.state.setState({ phase: 'saving' });
      await this.flushBatches();
      this.finishSaving();
    }
  }

  getActiveMs(): number {
    return this.measurement?.getActiveMs() ?? 0;
  }

  readWindow(sensorId: SensorId): ReadingWindow {
    return this.measurement?.readWindow(sensorId) ?? { readings: [], endMs: 0 };
  }

  private isInPhase(...phases: RunPhase[]): boolean {
    return phases.includes(this.state.getState().phase);
  }

  private hasReachedCap(): boolean {
    return this.getActiveMs() >= MAX_ACTIVE_MS;
  }

  private canOpenSegment(): boolean {
    return this.setup.services.lifecycle.isInForeground() && !this.hasReachedCap();
  }

  private handleEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void {
    this.measurement?.addEvent(streamId, event);
    const state = this.state.getState();
    const isAwaited = state.waitingStreamIds.includes(streamId) || state.faults.has(streamId);
    if (isAwaited && event.timestampMs >= this.freshAfterMs) {
      this.state.setState(markStreamDelivering(state, streamId));
      this.startMeasuringIfReady();
    }
  }

  private handleFault(streamId: StreamId, fault: StreamFault): void {
    if (this.isInPhase('running')) {
      this.measurement?.addFault(streamId, fault);
    }
    this.state.setState(state => markStreamFault(state, streamId, fault));
    this.startMeasuringIfReady();
  }

  /** The system stops the sensors in the background, and that gap must not count as dropout. */
  private handleForegroundChange(isInForeground: boolean): void {
    if (isInForeground) {
      this.requireFreshEvents();
      this.startMeasuringIfReady();
    } else if (this.isInPhase('running')) {
      this.state.setState({ isPausedByBackground: true });
      this.pauseRun();
    }
  }

  private requireFreshEvents(): void {
    this.freshAfterMs = this.setup.services.clock.getMonotonicMs();
    this.state.setState(state => markStreamsWaiting(state, this.subscription?.streamIds ?? []));
  }

  private startMeasuringIfReady(): void {
    if (this.state.getState().waitingStreamIds.length === 0) {
      this.startMeasuring();
    }
  }

  private async openSegment(measurement: Measurement): Promise<void> {
    measurement.openSegment();
    this.state
      .getState()
      .faults.forEach((fault, streamId) => measurement.addFault(streamId, fault));
    this.state.setState({ phase: 'running', isPausedByBackground: false });
    this.scheduleBatch(measurement);
    await this.writeBatch(measurement.takeBatch('running'));
  }

  /** Batches fall on whole seconds of active time, so the last one falls on `MAX_ACTIVE_MS`. */
  private scheduleBatch(measurement: Measurement): void {
    const offsetMs = this.isInPhase('running') ? this.getActiveMs() % BATCH_INTERVAL_MS : 0;
    this.batchTimer.startTimer(
      () => this.handleBatchTimer(measurement),
      BATCH_INTERVAL_MS - offsetMs,
    );
  }

  private handleBatchTimer(measurement: Measurement): void {
    if (this.hasReachedCap()) {
      this.stopRun();
      return;
    }
    this.scheduleBatch(measurement);
    const isRunning = this.isInPhase('running');
    const batch = measurement.takeBatch(isRunning ? 'running' : 'paused');
    if (isRunning || batch.readings.length > 0 || this.writer.getFailureCount() > 0) {
      this.writeBatch(batch);
    }
  }

  private async writeBatch(batch: Batch): Promise<void> {
    this.state.setState({
      record: batch.record,
      polylines: this.measurement?.listPolylines() ?? [],
    });
    this.writer.addBatch(batch);
    await this.flushBatches();
  }

  private async flushBatches(): Promise<void> {
    await this.writer.flushBatches();
    const hasWriteError = this.writer.getFailureCount() >= WRITE_ERROR_FAILURE_COUNT;
    if (hasWriteError !== this.state.getState().hasWriteError) {
      this.state.setState({ hasWriteError });
    }
  }

  private finishSaving(): void {
    this.state.setState({ phase: this.writer.getFailureCount() === 0 ? 'saved' : 'save_failed' });
  }

  private releaseResources(): void {
    this.subscription?.unsubscribe();
    this.unsubscribeFromForeground?.();
    this.setup.services.lifecycle.setKeepAwake(false);
  }
}
