import type { SessionRecord } from '../types/sessions';
import { encodeResultRow, encodeSegmentRow, encodeSessionRow } from './rows';
import type { SqlStatement, SqlValue } from './SqlDatabase';

type ChildTable = (typeof CHILD_TABLES)[number];
type SqlRow = Record<string, SqlValue>;

const CHILD_TABLES = ['chunks', 'results', 'segments'] as const;
/** Keeps the backlog of a long write failure far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 100;
const IS_UNFINISHED = "state IN ('running', 'paused')";

export const SELECT_SESSIONS = 'SELECT * FROM sessions ORDER BY startedAt DESC, rowid DESC';
export const SELECT_SESSION = 'SELECT * FROM sessions WHERE id = ?';
export const SELECT_SEGMENTS = 'SELECT * FROM segments WHERE sessionId = ? ORDER BY segmentIndex';
export const SELECT_RESULTS = 'SELECT * FROM results WHERE sessionId = ? ORDER BY requirementIndex';

export const SELECT_CHUNK_DATA = `
  SELECT segmentIndex, data FROM chunks
  WHERE sessionId = ? AND sensorId = ? AND firstMs > ? AND firstMs < ? AND lastMs >= ?
  ORDER BY firstMs`;

// The CAST floors the quotient, whether the bucket length is bound as an integer or as a double.
export const SELECT_OVERVIEW = `
  SELECT MIN(firstMs) AS firstMs, MAX(lastMs) AS lastMs,
    MIN(min0) AS min0, MIN(min1) AS min1, MIN(min2) AS min2,
    MAX(max0) AS max0, MAX(max1) AS max1, MAX(max2) AS max2
  FROM chunks WHERE sessionId = ? AND sensorId = ?
  GROUP BY segmentIndex, CAST(chunks.firstMs / ? AS INTEGER)
  ORDER BY 1`;

export const UPDATE_TEXT = {
  label: 'UPDATE sessions SET label = ? WHERE id = ?',
  note: 'UPDATE sessions SET note = ? WHERE id = ?',
};

export const MARK_INTERRUPTED: SqlStatement[] = [
  {
    sql: `UPDATE segments SET endedAt =
        strftime('%Y-%m-%dT%H:%M:%fZ', startedAt, ((endMs - startMs) / 1000.0) || ' seconds')
      WHERE endedAt IS NULL AND sessionId IN (SELECT id FROM sessions WHERE ${IS_UNFINISHED})`,
  },
  {
    sql: `UPDATE sessions SET state = 'interrupted', endedAt = COALESCE(
        (SELECT endedAt FROM segments WHERE sessionId = sessions.id ORDER BY segmentIndex DESC),
        startedAt)
      WHERE ${IS_UNFINISHED}`,
  },
];

export const DELETE_ALL_SESSIONS: SqlStatement[] = [...CHILD_TABLES, 'sessions'].map(table => ({
  sql: `DELETE FROM ${table}`,
}));

export function buildSessionDelete(sessionId: string): SqlStatement[] {
  return [
    ...CHILD_TABLES.map(table => `DELETE FROM ${table} WHERE sessionId = ?`),
    'DELETE FROM sessions WHERE id = ?',
  ].map(sql => ({ sql, parameters: [sessionId] }));
}

/** `rows` holds at least one row, and all have the same columns. */
function buildValuesClause(rows: readonly SqlRow[]): Required<SqlStatement> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  return {
    sql: `(${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    parameters: rows.flatMap(row => columns.map(column => row[column] ?? null)),
  };
}

/** For a stored session, updates only the columns that change during a run. */
function buildSessionUpsert(row: SqlRow): SqlStatement {
  const { sql, parameters } = buildValuesClause([row]);
  return {
    sql: `INSERT INTO sessions ${sql} ON CONFLICT (id) DO UPDATE SET
      endedAt = excluded.endedAt, activeMs = excluded.activeMs, pauseCount = excluded.pauseCount,
      state = excluded.state, score = excluded.score, verdict = excluded.verdict`,
    parameters,
  };
}

/** Rows share statements, because SQLite takes longer to prepare one than to write a row. */
export function buildRowReplaces(table: ChildTable, rows: readonly SqlRow[]): SqlStatement[] {
  const statements: SqlStatement[] = [];
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_STATEMENT) {
    const { sql, parameters } = buildValuesClause(
      rows.slice(index, index + MAX_ROWS_PER_STATEMENT),
    );
    statements.push({ sql: `REPLACE INTO ${table} ${sql}`, parameters });
  }
  return statements;
}

export function buildRecordUpserts({ session, segments, results }: SessionRecord): SqlStatement[] {
  return [
    buildSessionUpsert(encodeSessionRow(session)),
    ...buildRowReplaces('segments', segments.map(encodeSegmentRow)),
    ...buildRowReplaces('results', results.map(encodeResultRow)),
  ];
}
