import type { Reading, Sample, SensorId, TimeRange } from '../types/sensors';
import type { Session, SessionRecord } from '../types/sessions';
import { decodeSamples } from './chunkCodec';
import { MAX_CHUNK_SPAN_MS, splitIntoChunks } from './chunks';
import { migrateDatabase } from './migrations';
import * as rows from './rows';
import type { OverviewBucket, SessionStore, SessionTextField } from './SessionStore';
import type { SqlDatabase, SqlStatement, SqlValue } from './SqlDatabase';
import * as statements from './statements';

class SqlSessionStore implements SessionStore {
  /** By session id. A closed segment never changes, so it is written only until it is stored. */
  private readonly closedSegmentCounts = new Map<string, number>();
  private latestTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly database: SqlDatabase) {}

  saveBatch(record: SessionRecord, readings: readonly Reading[]): Promise<void> {
    const { session, segments, results } = record;
    return this.enqueueTask(async () => {
      const changedSegments = segments.slice(this.closedSegmentCounts.get(session.id) ?? 0);
      const chunkRows = splitIntoChunks(readings).map(chunk =>
        rows.encodeChunkRow(session.id, chunk),
      );
      await this.database.executeTransaction([
        ...statements.buildRecordUpserts({ session, segments: changedSegments, results }),
        ...statements.buildRowReplaces('chunks', chunkRows),
      ]);
      const openCount = segments.at(-1)?.endedAt === null ? 1 : 0;
      this.closedSegmentCounts.set(session.id, segments.length - openCount);
    });
  }

  markInterruptedSessions(): Promise<void> {
    return this.enqueueTask(() => this.database.executeTransaction(statements.MARK_INTERRUPTED));
  }

  async listSessions(): Promise<Session[]> {
    const sessionRows = await this.enqueueStatement<rows.SessionRow>(statements.SELECT_SESSIONS);
    return sessionRows.map(rows.decodeSessionRow);
  }

  async readRecord(sessionId: string): Promise<SessionRecord | null> {
    // Enqueued together, so that no write comes between them.
    const [[sessionRow], segmentRows, resultRows] = await Promise.all([
      this.enqueueStatement<rows.SessionRow>(statements.SELECT_SESSION, [sessionId]),
      this.enqueueStatement<rows.SegmentRow>(statements.SELECT_SEGMENTS, [sessionId]),
      this.enqueueStatement<rows.ResultRow>(statements.SELECT_RESULTS, [sessionId]),
    ]);
    if (!sessionRow) {
      return null;
    }
    return {
      session: rows.decodeSessionRow(sessionRow),
      segments: segmentRows.map(rows.decodeSegmentRow),
      results: resultRows.map(rows.decodeResultRow),
    };
  }

  async readSamples(sessionId: string, sensorId: SensorId, range: TimeRange): Promise<Sample[]> {
    const { startMs, endMs } = range;
    const chunkRows = await this.enqueueStatement<rows.ChunkDataRow>(statements.SELECT_CHUNK_DATA, [
      sessionId,
      sensorId,
      startMs - MAX_CHUNK_SPAN_MS,
      endMs,
      startMs,
    ]);
    const samples: Sample[] = [];
    for (const { segmentIndex, data } of chunkRows) {
      samples.push(...decodeSamples(data, { sessionId, segmentIndex, sensorId }, range));
    }
    return samples;
  }

  async readOverview(
    sessionId: string,
    sensorId: SensorId,
    bucketMs: number,
  ): Promise<OverviewBucket[]> {
    const overviewRows = await this.enqueueStatement<rows.OverviewRow>(statements.SELECT_OVERVIEW, [
      sessionId,
      sensorId,
      bucketMs,
    ]);
    return overviewRows.map(rows.decodeOverviewRow);
  }

  async updateText(sessionId: string, field: SessionTextField, text: string): Promise<void> {
    const parameters = [rows.encodeUserText(text), sessionId];
    await this.enqueueStatement(statements.UPDATE_TEXT[field], parameters);
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.deleteRows(statements.buildSessionDelete(sessionId));
  }

  deleteAllSessions(): Promise<void> {
    return this.deleteRows(statements.DELETE_ALL_SESSIONS);
  }

  private deleteRows(deleteStatements: SqlStatement[]): Promise<void> {
    return this.enqueueTask(async () => {
      this.closedSegmentCounts.clear();
      await this.database.executeTransaction(deleteStatements);
      await this.releaseFreePages();
    });
  }

  private async releaseFreePages(): Promise<void> {
    try {
      await this.database.execute('PRAGMA incremental_vacuum');
      await this.database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    } catch {
      // The delete has committed. New rows reuse the free pages, or the next delete releases them.
    }
  }

  private enqueueStatement<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueueTask(() => this.database.execute<Row>(sql, parameters));
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.latestTask.then(task, task);
    this.latestTask = result;
    return result;
  }
}

/** Rejects with `NewerSchemaError` for a database that a later version of the app wrote. */
export async function openSqlSessionStore(database: SqlDatabase): Promise<SessionStore> {
  await migrateDatabase(database);
  return new SqlSessionStore(database);
}
