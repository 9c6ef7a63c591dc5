import type { CancelTimer, Clock } from '../types/services';

/** A one-shot timer that, after a stall of the JavaScript thread, lets the queued events arrive first. */
export class BatchTimer {
  private cancelClockTimer: CancelTimer | null = null;

  /** A timer that is more than `deliveryDelayMs` late waits another `deliveryDelayMs`. */
  constructor(
    private readonly clock: Clock,
    private readonly deliveryDelayMs: number,
  ) {}

  /** Replaces the pending callback, if there is one. */
  startTimer(callback: () => void, delayMs: number): void {
    const { clock, deliveryDelayMs } = this;
    const dueMs = clock.getMonotonicMs() + delayMs;
    this.cancelTimer();
    this.cancelClockTimer = clock.startTimer(() => {
      const hasStalled = clock.getMonotonicMs() - dueMs > deliveryDelayMs;
      if (hasStalled) {
        this.cancelClockTimer = clock.startTimer(callback, deliveryDelayMs);
      } else {
        callback();
      }
    }, delayMs);
  }

  cancelTimer(): void {
    this.cancelClockTimer?.();
  }
}
