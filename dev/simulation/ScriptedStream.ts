import type { CancelTimer, Clock } from '../../src/types/services';
import type { StreamEvents, StreamFault, StreamId, StreamObserver } from '../../src/types/streams';
import { DeliverySchedule } from './DeliverySchedule';
import type { MotionTimeline } from './MotionTimeline';
import { Random } from './Random';
import type { SimulationSettings } from './settings';
import { findStreamFault, getStreamDelivery, isStreamSilent } from './streamConditions';
import { createStreamEvent } from './streamEvents';

export interface StreamEnvironment {
  clock: Clock;
  timeline: MotionTimeline;
  getSettings(): SimulationSettings;
}

/** One subscription. Like a hardware queue, it delivers every due event after a late timer. */
export class ScriptedStream<Id extends StreamId> {
  private readonly random: Random;
  private readonly schedule: DeliverySchedule;
  private nextTimestampMs: number;
  private fault: StreamFault | null = null;
  private cancelTimer: CancelTimer | null = null;
  private isOpen = true;

  constructor(
    private readonly streamId: Id,
    rateHz: number,
    private readonly observer: StreamObserver<StreamEvents[Id]>,
    private readonly environment: StreamEnvironment,
  ) {
    const { clock, getSettings } = environment;
    this.random = new Random(`${getSettings().seed}:${streamId}`);
    this.schedule = new DeliverySchedule(
      () => getStreamDelivery(streamId, getSettings()),
      rateHz,
      clock.getMonotonicMs(),
      this.random,
    );
    this.nextTimestampMs = this.schedule.takeTimestampMs();
  }

  /** Reports a new fault and the due events after `delayMs`, and from then on by itself. */
  scheduleDelivery(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.environment.clock.startTimer(() => this.handleTimer(), delayMs);
  }

  closeStream(): void {
    this.isOpen = false;
    this.cancelTimer?.();
  }

  private handleTimer(): void {
    const nowMs = this.environment.clock.getMonotonicMs();
    this.updateFault();
    // The observer may unsubscribe from inside any callback.
    while (this.isOpen && this.nextTimestampMs <= nowMs) {
      this.deliverEvent(this.nextTimestampMs);
      this.nextTimestampMs = this.schedule.takeTimestampMs();
    }
    if (this.isOpen) {
      this.scheduleDelivery(this.nextTimestampMs - nowMs);
    }
  }

  private updateFault(): void {
    const previousFault = this.fault;
    this.fault = findStreamFault(this.streamId, this.environment.getSettings());
    if (this.fault && this.fault !== previousFault) {
      this.observer.onFault(this.fault);
    }
  }

  private deliverEvent(timestampMs: number): void {
    const { streamId, random } = this;
    const { timeline, getSettings } = this.environment;
    const settings = getSettings();
    if (!this.fault && !isStreamSilent(streamId, settings) && !this.schedule.isInGap(timestampMs)) {
      this.observer.onEvent(
        createStreamEvent(streamId, { timestampMs, settings, timeline, random }),
      );
    }
  }
}
