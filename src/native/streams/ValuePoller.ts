import type { CancelTimer, Clock } from '../../types/services';

/**
 * Emits the latest value of a sensor that reports only on change, at a fixed rate. Each emission
 * carries its scheduled time and the value at that time, however late the timer fires.
 */
export class ValuePoller<Value> {
  private value: Value | null = null;
  private nextPollMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly rateHz: number,
    private readonly onPoll: (value: Value, timestampMs: number) => void,
  ) {}

  /** Sets the value that holds from `changedMs` on. Null suspends polling. */
  setValue(value: Value | null, changedMs: number): void {
    if (this.value === null) {
      this.nextPollMs = changedMs;
      this.value = value;
      this.schedulePoll();
      return;
    }
    this.emitPolls(pollMs => pollMs < changedMs);
    // onPoll may have called stopPolling.
    if (this.value !== null) {
      this.value = value;
    }
  }

  stopPolling(): void {
    this.value = null;
    this.cancelTimer?.();
  }

  private schedulePoll(): void {
    this.cancelTimer?.();
    if (this.value === null) {
      return;
    }
    const nowMs = this.clock.getMonotonicMs();
    const dueMs = Math.max(nowMs, this.nextPollMs);
    this.cancelTimer = this.clock.startTimer(() => {
      // After a stall, changes since dueMs are queued behind this timer. The next timer follows them.
      this.emitPolls(pollMs => pollMs <= dueMs);
      this.schedulePoll();
    }, dueMs - nowMs);
  }

  private emitPolls(isDue: (pollMs: number) => boolean): void {
    while (this.value !== null && isDue(this.nextPollMs)) {
      this.onPoll(this.value, this.nextPollMs);
      this.nextPollMs += 1000 / this.rateHz;
    }
  }
}
