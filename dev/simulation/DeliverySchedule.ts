import type { Random } from './Random';

/** How a stream answers a requested rate. */
export interface Delivery {
  /** The delivered rate as a share of the requested rate, before `maxRateHz` applies. */
  rateRatio: number;
  maxRateHz: number;
  /** Each event is late by up to this share of one interval. Must be under 1. */
  jitterRatio: number;
  firstEventDelayMs: number;
  /** Nothing is delivered in the last `durationMs` of every `periodMs` since subscription. */
  gap: { periodMs: number; durationMs: number } | null;
}

/** The times of measurement of one subscription. The delivery may change while it is open. */
export class DeliverySchedule {
  private intervalStartMs: number;

  constructor(
    private readonly getDelivery: () => Delivery,
    private readonly requestedHz: number,
    private readonly startMs: number,
    private readonly random: Random,
  ) {
    this.intervalStartMs = startMs + getDelivery().firstEventDelayMs;
  }

  takeTimestampMs(): number {
    const { rateRatio, maxRateHz, jitterRatio } = this.getDelivery();
    const intervalMs = 1000 / Math.min(this.requestedHz * rateRatio, maxRateHz);
    const timestampMs = this.intervalStartMs + intervalMs * jitterRatio * this.random.drawUniform();
    this.intervalStartMs += intervalMs;
    return timestampMs;
  }

  isInGap(timestampMs: number): boolean {
    const { gap } = this.getDelivery();
    return (
      gap !== null && (timestampMs - this.startMs) % gap.periodMs >= gap.periodMs - gap.durationMs
    );
  }
}
