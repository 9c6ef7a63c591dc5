import { sumActiveMs } from '../grading/activeTime';
import type { Clock } from '../types/services';
import type { Segment } from '../types/sessions';

export const MAX_ACTIVE_MS = 2 * 60 * 60 * 1000;

/** The segments of one session, on the scale of `Reading.t`. */
export class SegmentTimeline {
  /** The monotonic time at which `t` is 0. */
  readonly originMs: number;
  private readonly closedSegments: Segment[] = [];
  /** Its `endMs` is the time at which the session would reach `MAX_ACTIVE_MS`. */
  private currentSegment: Segment | null = null;

  constructor(
    private readonly sessionId: string,
    private readonly clock: Clock,
  ) {
    this.originMs = clock.getMonotonicMs();
  }

  /** Returns the new segment, with the latest `endMs` that `MAX_ACTIVE_MS` allows. */
  openSegment(): Segment {
    const index = this.closedSegments.length;
    const startMs = index === 0 ? 0 : this.getElapsedMs();
    this.currentSegment = {
      sessionId: this.sessionId,
      index,
      startedAt: this.formatWallTime(),
      endedAt: null,
      startMs,
      endMs: startMs + MAX_ACTIVE_MS - sumActiveMs(this.closedSegments),
    };
    return this.currentSegment;
  }

  closeSegment(): void {
    if (this.currentSegment) {
      this.closedSegments.push({
        ...this.currentSegment,
        endedAt: this.formatWallTime(),
        endMs: this.getEndMs(),
      });
      this.currentSegment = null;
    }
  }

  listSegments(): Segment[] {
    return this.currentSegment
      ? [...this.closedSegments, { ...this.currentSegment, endMs: this.getEndMs() }]
      : [...this.closedSegments];
  }

  /** The end of the latest segment. It advances while a segment is open. */
  getEndMs(): number {
    if (this.currentSegment) {
      return Math.min(this.getElapsedMs(), this.currentSegment.endMs);
    }
    return this.closedSegments.at(-1)?.endMs ?? 0;
  }

  private getElapsedMs(): number {
    return Math.floor(this.clock.getMonotonicMs() - this.originMs);
  }

  private formatWallTime(): string {
    return new Date(this.clock.getWallTimeMs()).toISOString();
  }
}
