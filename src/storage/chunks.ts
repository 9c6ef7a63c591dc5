import type { Reading, SensorId } from '../types/sensors';

/**
 * `lastMs - firstMs` of every chunk is below this, which gives a time query its lower index bound.
 * Stored chunks rely on it, so it must never decrease.
 */
export const MAX_CHUNK_SPAN_MS = 2000;

/** Consecutive readings of one sensor in one segment: normally those of one batch. */
export interface Chunk {
  sensorId: SensorId;
  segmentIndex: number;
  firstMs: number;
  lastMs: number;
  /** The extremes of each channel. */
  minima: number[];
  maxima: number[];
  readings: Reading[];
}

function createChunk({ sensorId, segmentIndex, t }: Reading): Chunk {
  return { sensorId, segmentIndex, firstMs: t, lastMs: t, minima: [], maxima: [], readings: [] };
}

function canAppendReading(chunk: Chunk, { segmentIndex, t }: Reading): boolean {
  return segmentIndex === chunk.segmentIndex && t - chunk.firstMs < MAX_CHUNK_SPAN_MS;
}

function appendReading(chunk: Chunk, reading: Reading): void {
  chunk.readings.push(reading);
  chunk.lastMs = reading.t;
  reading.values.forEach((value, channelIndex) => {
    chunk.minima[channelIndex] = Math.min(value, chunk.minima[channelIndex] ?? value);
    chunk.maxima[channelIndex] = Math.max(value, chunk.maxima[channelIndex] ?? value);
  });
}

/**
 * Each sensor's readings must be in time order. Appending later readings changes no chunk's
 * `firstMs`, so a retried write replaces its chunks instead of adding to them.
 */
export function splitIntoChunks(readings: readonly Reading[]): Chunk[] {
  const chunks: Chunk[] = [];
  const latestChunks = new Map<SensorId, Chunk>();
  for (const reading of readings) {
    let chunk = latestChunks.get(reading.sensorId);
    if (!chunk || !canAppendReading(chunk, reading)) {
      chunk = createChunk(reading);
      latestChunks.set(reading.sensorId, chunk);
      chunks.push(chunk);
    }
    appendReading(chunk, reading);
  }
  return chunks;
}
