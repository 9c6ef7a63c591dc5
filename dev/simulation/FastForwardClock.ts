import { waitForDelay } from '../../src/sensors/clock';
import type { CancelTimer, Clock } from '../../src/types/services';

const MIN_STEP_MS = 1000;
/** React renders after each step, so this bounds the real time that a long skip takes. */
const MAX_STEP_COUNT = 20;

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** Follows `realClock`, except while `advanceTime` moves it from one timer to the next. */
export class FastForwardClock implements Clock {
  private readonly timers = new Set<Timer>();
  private offsetMs = 0;
  /** The monotonic time during a skip; null while the clock follows `realClock`. */
  private skipPositionMs: number | null = null;
  private lastSkip: Promise<unknown> = Promise.resolve();
  private cancelRealTimer: CancelTimer | null = null;

  constructor(private readonly realClock: Clock) {}

  getMonotonicMs(): number {
    return this.skipPositionMs ?? this.realClock.getMonotonicMs() + this.offsetMs;
  }

  getWallTimeMs(): number {
    return Math.round(this.realClock.getWallTimeMs() + this.measureOffsetMs());
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.getMonotonicMs() + delayMs, callback };
    this.timers.add(timer);
    this.restartRealTimer();
    return () => this.timers.delete(timer);
  }

  /** Overlapping calls run one after the other. */
  advanceTime(durationMs: number): Promise<void> {
    const skip = this.lastSkip.then(() => this.skipTime(durationMs));
    this.lastSkip = Promise.allSettled([skip]);
    return skip;
  }

  private measureOffsetMs(): number {
    return this.getMonotonicMs() - this.realClock.getMonotonicMs();
  }

  private async skipTime(durationMs: number): Promise<void> {
    const stepMs = Math.max(MIN_STEP_MS, durationMs / MAX_STEP_COUNT);
    this.cancelRealTimer?.();
    this.skipPositionMs = this.getMonotonicMs();
    const endMs = this.skipPositionMs + durationMs;
    try {
      while (this.skipPositionMs < endMs) {
        const stepEndMs = Math.min(this.getMonotonicMs() + stepMs, endMs);
        this.fireTimersUntil(stepEndMs);
        this.skipPositionMs = stepEndMs;
        await waitForDelay(this.realClock, 0);
      }
    } finally {
      this.offsetMs = this.measureOffsetMs();
      this.skipPositionMs = null;
      this.restartRealTimer();
    }
  }

  private fireTimersUntil(endMs: number): void {
    let timer = this.findNextTimer();
    while (timer && timer.dueMs <= endMs) {
      if (this.skipPositionMs !== null) {
        this.skipPositionMs = Math.max(this.skipPositionMs, timer.dueMs);
      }
      this.timers.delete(timer);
      timer.callback();
      timer = this.findNextTimer();
    }
  }

  private findNextTimer(): Timer | null {
    let nextTimer: Timer | null = null;
    for (const timer of this.timers) {
      if (!nextTimer || timer.dueMs < nextTimer.dueMs) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }

  private restartRealTimer(): void {
    const timer = this.skipPositionMs === null && this.findNextTimer();
    if (timer) {
      this.cancelRealTimer?.();
      this.cancelRealTimer = this.realClock.startTimer(
        () => {
          // Restarted first, so that a callback that throws does not stop the clock.
          this.restartRealTimer();
          this.fireTimersUntil(this.getMonotonicMs());
        },
        Math.ceil(timer.dueMs - this.getMonotonicMs()),
      );
    }
  }
}
