import type { CancelTimer, Clock } from '../../src/types/services';

interface Timer {
  dueMs: number;
  callback: () => void;
}

const DEFAULT_WALL_TIME_MS = Date.UTC(2027, 0, 9, 12, 0, 0);
/** Promise callbacks run at least this often in virtual time, so that writes keep up with batches. */
const MAX_STEP_MS = 500;

// Captured at import, because Jest's fake timers replace the global.
const scheduleImmediate = setImmediate;

function flushPromises(): Promise<void> {
  return new Promise(resolve => scheduleImmediate(resolve));
}

/** A clock for Node that advances only when told to. */
export class VirtualClock implements Clock {
  /** In order of `dueMs`, then of creation. */
  private timers: Timer[] = [];
  private monotonicMs = 0;

  constructor(private wallOffsetMs = DEFAULT_WALL_TIME_MS) {}

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getWallTimeMs(): number {
    return Math.floor(this.wallOffsetMs + this.monotonicMs);
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.monotonicMs + Math.max(0, delayMs), callback };
    const laterIndex = this.timers.findIndex(({ dueMs }) => dueMs > timer.dueMs);
    this.timers.splice(laterIndex === -1 ? this.timers.length : laterIndex, 0, timer);
    return () => {
      this.timers = this.timers.filter(otherTimer => otherTimer !== timer);
    };
  }

  getTimerCount(): number {
    return this.timers.length;
  }

  /** Fires every timer that is due by the end of `durationMs`, and settles their promises. */
  advanceTime(durationMs: number): Promise<void> {
    return this.advanceTimeTo(this.monotonicMs + durationMs);
  }

  /** Reaches the monotonic time `endMs` exactly, which a sum of fractional durations may not. */
  async advanceTimeTo(endMs: number): Promise<void> {
    do {
      this.fireTimersUntil(Math.min(this.monotonicMs + MAX_STEP_MS, endMs));
      await flushPromises();
    } while (this.monotonicMs < endMs);
  }

  /** Simulates a blocked JavaScript thread: timers fire late, at the next `advanceTime`. */
  stallThread(durationMs: number): void {
    this.monotonicMs += durationMs;
  }

  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  private fireTimersUntil(endMs: number): void {
    for (let timer = this.timers[0]; timer && timer.dueMs <= endMs; timer = this.timers[0]) {
      this.timers.shift();
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      timer.callback();
    }
    this.monotonicMs = endMs;
  }
}
