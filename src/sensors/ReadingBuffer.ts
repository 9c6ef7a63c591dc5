import Denque from 'denque';
import type { Reading } from '../types/sensors';

export const WINDOW_MS = 10_000;

/** One sensor's readings in the `WINDOW_MS` up to `endMs`, in time order. */
export interface ReadingWindow {
  readings: readonly Reading[];
  endMs: number;
}

/** A ring buffer of one sensor's last `WINDOW_MS`, whatever its rate. */
export class ReadingBuffer {
  private readonly readings = new Denque<Reading>();

  addReading(reading: Reading): void {
    this.readings.push(reading);
    this.dropReadingsBefore(reading.t - WINDOW_MS);
  }

  readWindow(endMs: number): ReadingWindow {
    this.dropReadingsBefore(endMs - WINDOW_MS);
    return { readings: this.readings.toArray(), endMs };
  }

  private dropReadingsBefore(startMs: number): void {
    while ((this.readings.peekFront()?.t ?? Infinity) < startMs) {
      this.readings.shift();
    }
  }
}
