import type { SqlStatement, SqlValue } from './SqlDatabase';

type ChildTable = (typeof CHILD_TABLES)[number];
type SqlRow = Record<string, SqlValue>;

const CHILD_TABLES = ['chunks', 'results', 'segments'] as const;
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

function formatValuesClause(row: SqlRow): string {
  const columns = Object.keys(row);
  return `(${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`;
}

/** For a stored session, updates only the columns that change during a run. */
export function buildSessionUpsert(row: SqlRow): SqlStatement {
  return {
    sql: `INSERT INTO sessions ${formatValuesClause(row)} ON CONFLICT (id) DO UPDATE SET
      endedAt = excluded.endedAt, activeMs = excluded.activeMs, pauseCount = excluded.pauseCount,
      state = excluded.state, score = excluded.score, verdict = excluded.verdict`,
    parameters: Object.values(row),
  };
}

export function buildRowReplace(table: ChildTable, row: SqlRow): SqlStatement {
  return {
    sql: `REPLACE INTO ${table} ${formatValuesClause(row)}`,
    parameters: Object.values(row),
  };
}
