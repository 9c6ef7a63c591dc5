import { waitForDelay } from '../sensors/clock';
import type { Clock } from '../types/services';

/** On a phone a 0 ms timer can cost a whole frame, so the task does not yield after every step. */
const YIELD_INTERVAL_MS = 20;

export interface TaskOptions {
  clock: Clock;
  /** Receives an increasing fraction up to 1, at most once for each percent. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports an export's progress, yields to the event loop and stops it when `signal` aborts. */
export class ExportTask {
  private completedCost = 0;
  private reportedPercent = 0;
  private lastYieldMs: number;

  constructor(
    private readonly totalCost: number,
    private readonly options: TaskOptions,
  ) {
    this.lastYieldMs = options.clock.getMonotonicMs();
  }

  async completeStep(cost = 0): Promise<void> {
    const { clock } = this.options;
    if (clock.getMonotonicMs() - this.lastYieldMs >= YIELD_INTERVAL_MS) {
      await waitForDelay(clock, 0);
      this.lastYieldMs = clock.getMonotonicMs();
    }
    this.throwIfAborted();
    this.completedCost += cost;
    const percent = Math.floor((100 * this.completedCost) / Math.max(1, this.totalCost));
    this.reportPercent(Math.min(percent, 99));
  }

  completeTask(): void {
    this.throwIfAborted();
    this.reportPercent(100);
  }

  private throwIfAborted(): void {
    if (this.options.signal?.aborted) {
      throw new Error(`signal aborted the export at ${this.reportedPercent}%`);
    }
  }

  private reportPercent(percent: number): void {
    if (percent > this.reportedPercent) {
      this.reportedPercent = percent;
      this.options.onProgress?.(percent / 100);
    }
  }
}
