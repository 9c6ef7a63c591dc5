import type { SqlDatabase } from './SqlDatabase';

/** Entry `n` takes the schema from version `n` to `n + 1`. Columns are named as the model's fields. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      situationId TEXT NOT NULL,
      label TEXT NOT NULL,
      note TEXT NOT NULL,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      utcOffsetMinutes INTEGER NOT NULL,
      activeMs INTEGER NOT NULL,
      pauseCount INTEGER NOT NULL,
      state TEXT NOT NULL,
      score INTEGER NOT NULL,
      verdict TEXT NOT NULL,
      deviceModel TEXT NOT NULL,
      platform TEXT NOT NULL,
      osVersion TEXT NOT NULL,
      appVersion TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE segments (
      sessionId TEXT NOT NULL REFERENCES sessions,
      segmentIndex INTEGER NOT NULL,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL,
      PRIMARY KEY (sessionId, segmentIndex)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE results (
      sessionId TEXT NOT NULL REFERENCES sessions,
      requirementIndex INTEGER NOT NULL,
      sensorId TEXT NOT NULL,
      available INTEGER NOT NULL,
      samples INTEGER NOT NULL,
      achievedHz REAL NOT NULL,
      dropoutPct REAL NOT NULL,
      meanAccuracy REAL,
      firstSampleDelayMs INTEGER,
      isConstant INTEGER NOT NULL,
      grade TEXT NOT NULL,
      requirement TEXT NOT NULL,
      requestedHz REAL NOT NULL,
      status TEXT NOT NULL,
      fault TEXT,
      hardware TEXT NOT NULL,
      PRIMARY KEY (sessionId, requirementIndex)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE chunks (
      sessionId TEXT NOT NULL REFERENCES sessions,
      sensorId TEXT NOT NULL,
      segmentIndex INTEGER NOT NULL,
      firstMs INTEGER NOT NULL,
      lastMs INTEGER NOT NULL,
      min0 REAL, min1 REAL, min2 REAL,
      max0 REAL, max1 REAL, max2 REAL,
      data BLOB NOT NULL
    ) STRICT`,
    'CREATE UNIQUE INDEX chunksByTime ON chunks (sessionId, sensorId, firstMs)',
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** A later version of the app wrote the database. It is left unchanged. */
export class NewerSchemaError extends Error {
  constructor(userVersion: number) {
    super(`Database user_version ${userVersion} is newer than SCHEMA_VERSION ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

/** Configures the connection and brings the schema to `SCHEMA_VERSION` in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const userVersion = row?.user_version ?? 0;
  if (userVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(userVersion);
  }

  // SQLite ignores auto_vacuum once the switch to WAL has written the file's header.
  await database.execute('PRAGMA auto_vacuum = INCREMENTAL');
  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute('PRAGMA foreign_keys = ON');

  if (userVersion < SCHEMA_VERSION) {
    const statements = MIGRATIONS.slice(userVersion).flat();
    await database.executeTransaction(
      [...statements, `PRAGMA user_version = ${SCHEMA_VERSION}`].map(sql => ({ sql })),
    );
  }
}
