import type { Segment, SensorResult, Session } from '../types/sessions';
import { encodeReadings } from './chunkCodec';
import type { Chunk } from './chunks';
import type { OverviewBucket } from './SessionStore';

export type SessionRow = ReturnType<typeof encodeSessionRow>;
export type SegmentRow = ReturnType<typeof encodeSegmentRow>;
export type ResultRow = ReturnType<typeof encodeResultRow>;
type ChunkRow = ReturnType<typeof encodeChunkRow>;
export type ChunkDataRow = Pick<ChunkRow, 'segmentIndex' | 'data'>;
export type OverviewRow = Omit<ChunkRow, 'sessionId' | 'sensorId' | keyof ChunkDataRow>;

/** Users' text is stored as a JSON string, because nitro-sqlite reads text only up to a NUL. */
export function encodeUserText(text: string): string {
  return JSON.stringify(text);
}

export function encodeSessionRow(session: Session) {
  return { ...session, label: encodeUserText(session.label), note: encodeUserText(session.note) };
}

export function decodeSessionRow(row: SessionRow): Session {
  return { ...row, label: JSON.parse(row.label), note: JSON.parse(row.note) };
}

export function encodeSegmentRow({ index, ...fields }: Segment) {
  return { ...fields, segmentIndex: index };
}

export function decodeSegmentRow({ sessionId, segmentIndex, ...fields }: SegmentRow): Segment {
  return { sessionId, index: segmentIndex, ...fields };
}

export function encodeResultRow(result: SensorResult, requirementIndex: number) {
  return {
    ...result,
    requirementIndex,
    available: Number(result.available),
    isConstant: Number(result.isConstant),
    requirement: JSON.stringify(result.requirement),
    hardware: JSON.stringify(result.hardware),
  };
}

export function decodeResultRow(row: ResultRow): SensorResult {
  return {
    sessionId: row.sessionId,
    sensorId: row.sensorId,
    available: row.available === 1,
    samples: row.samples,
    achievedHz: row.achievedHz,
    dropoutPct: row.dropoutPct,
    meanAccuracy: row.meanAccuracy,
    firstSampleDelayMs: row.firstSampleDelayMs,
    isConstant: row.isConstant === 1,
    grade: row.grade,
    requirement: JSON.parse(row.requirement),
    requestedHz: row.requestedHz,
    status: row.status,
    fault: row.fault,
    hardware: JSON.parse(row.hardware),
  };
}

export function encodeChunkRow(sessionId: string, chunk: Chunk) {
  const { minima, maxima, readings, ...fields } = chunk;
  const [min0 = null, min1 = null, min2 = null] = minima;
  const [max0 = null, max1 = null, max2 = null] = maxima;
  const data = encodeReadings(readings);
  return { sessionId, ...fields, min0, min1, min2, max0, max1, max2, data };
}

export function decodeOverviewRow(row: OverviewRow): OverviewBucket {
  return {
    firstMs: row.firstMs,
    lastMs: row.lastMs,
    minima: [row.min0, row.min1, row.min2].filter(value => value !== null),
    maxima: [row.max0, row.max1, row.max2].filter(value => value !== null),
  };
}
