import { type Chunk, splitIntoChunks } from '../../src/storage/chunks';
import type {
  OverviewBucket,
  SessionStore,
  SessionTextField,
} from '../../src/storage/SessionStore';
import type { Reading, SensorId, TimeRange } from '../../src/types/sensors';
import type { SessionRecord } from '../../src/types/sessions';

interface StoredSession {
  record: SessionRecord;
  /** By sensor id and `firstMs`. */
  chunks: Map<string, Chunk>;
}

function copyValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export class InMemorySessionStore implements SessionStore {
  private readonly sessions = new Map<string, StoredSession>();

  async saveBatch(record: SessionRecord, readings: readonly Reading[]) {
    const stored = this.sessions.get(record.session.id) ?? { record, chunks: new Map() };
    const { label, note } = stored.record.session;
    stored.record = copyValue({ ...record, session: { ...record.session, label, note } });
    for (const chunk of splitIntoChunks(readings)) {
      stored.chunks.set(`${chunk.sensorId}:${chunk.firstMs}`, chunk);
    }
    this.sessions.set(record.session.id, stored);
  }

  async markInterruptedSessions() {
    for (const { record } of this.sessions.values()) {
      const { session, segments } = record;
      if (session.state === 'running' || session.state === 'paused') {
        for (const segment of segments) {
          const durationMs = segment.endMs - segment.startMs;
          segment.endedAt ??= new Date(Date.parse(segment.startedAt) + durationMs).toISOString();
        }
        session.state = 'interrupted';
        session.endedAt = segments.at(-1)?.endedAt ?? session.startedAt;
      }
    }
  }

  async listSessions() {
    return [...this.sessions.values()]
      .map(({ record }) => ({ ...record.session }))
      .reverse()
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  }

  async readRecord(sessionId: string) {
    return copyValue(this.sessions.get(sessionId)?.record ?? null);
  }

  async readSamples(sessionId: string, sensorId: SensorId, { startMs, endMs }: TimeRange) {
    return this.listChunks(sessionId, sensorId)
      .flatMap(chunk => chunk.readings.filter(({ t }) => t >= startMs && t < endMs))
      .map(reading => ({ ...reading, sessionId }));
  }

  async readOverview(sessionId: string, sensorId: SensorId, bucketMs: number) {
    const buckets = new Map<string, OverviewBucket>();
    for (const chunk of this.listChunks(sessionId, sensorId)) {
      const key = `${chunk.segmentIndex}:${Math.floor(chunk.firstMs / bucketMs)}`;
      const bucket = buckets.get(key) ?? chunk;
      buckets.set(key, {
        firstMs: bucket.firstMs,
        lastMs: chunk.lastMs,
        minima: bucket.minima.map((value, index) => Math.min(value, chunk.minima[index])),
        maxima: bucket.maxima.map((value, index) => Math.max(value, chunk.maxima[index])),
      });
    }
    return [...buckets.values()];
  }

  async updateText(sessionId: string, field: SessionTextField, text: string) {
    const stored = this.sessions.get(sessionId);
    if (stored) {
      stored.record.session[field] = text;
    }
  }

  async deleteSession(sessionId: string) {
    this.sessions.delete(sessionId);
  }

  async deleteAllSessions() {
    this.sessions.clear();
  }

  private listChunks(sessionId: string, sensorId: SensorId) {
    return [...(this.sessions.get(sessionId)?.chunks.values() ?? [])]
      .filter(chunk => chunk.sensorId === sensorId)
      .sort((first, second) => first.firstMs - second.firstMs);
  }
}
