import type { MotionId } from './motions';

/** Adds up the time spent in each motion, so that a walk continues from where it stopped. */
export class MotionTimeline {
  private readonly earlierDurationsS = new Map<MotionId, number>();

  constructor(
    private currentMotionId: MotionId,
    private currentStartMs: number,
  ) {}

  switchMotion(motionId: MotionId, timestampMs: number): void {
    const durationS = this.getDurationS(this.currentMotionId, timestampMs);
    this.earlierDurationsS.set(this.currentMotionId, durationS);
    this.currentMotionId = motionId;
    this.currentStartMs = timestampMs;
  }

  getDurationS(motionId: MotionId, timestampMs: number): number {
    const currentMs = motionId === this.currentMotionId ? timestampMs - this.currentStartMs : 0;
    return (this.earlierDurationsS.get(motionId) ?? 0) + currentMs / 1000;
  }
}
