import type { Reading, Sample, SensorId, TimeRange } from '../types/sensors';
import type { Session, SessionRecord } from '../types/sessions';

/** The extremes of each channel over the batches that start in one bucket of one segment. */
export interface OverviewBucket {
  /** `t` of the first and of the last sample. */
  firstMs: number;
  lastMs: number;
  minima: number[];
  maxima: number[];
}

export type SessionTextField = 'label' | 'note';

/** Calls take effect in the order in which they are made. */
export interface SessionStore {
  /**
   * Creates or updates the record and appends `readings` in one transaction, keeping a stored label
   * and note. Repeating the latest call, also with later readings appended, stores no sample twice.
   */
  saveBatch(record: SessionRecord, readings: readonly Reading[]): Promise<void>;
  /** Marks every running or paused session interrupted, and ends it at its last batch. */
  markInterruptedSessions(): Promise<void>;
  /** Newest first. */
  listSessions(): Promise<Session[]>;
  readRecord(sessionId: string): Promise<SessionRecord | null>;
  /** In time order. */
  readSamples(sessionId: string, sensorId: SensorId, range: TimeRange): Promise<Sample[]>;
  /** In time order, without decoding any sample. */
  readOverview(sessionId: string, sensorId: SensorId, bucketMs: number): Promise<OverviewBucket[]>;
  updateText(sessionId: string, field: SessionTextField, text: string): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  deleteAllSessions(): Promise<void>;
}
