import { openEmptyDatabase } from '../../dev/simulation/emptyDatabase';
import { NewerSchemaError } from '../../src/storage/migrations';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';
import {
  buildReadings,
  buildRecord,
  listTimesMs,
  SESSION_ID,
  WHOLE_SESSION,
} from '../support/records';

let database;
let store;

beforeEach(async () => {
  database = await openEmptyDatabase();
  store = await openSqlSessionStore(database);
});

async function readPragma(name) {
  const [row] = await database.execute(`PRAGMA ${name}`);
  return row[name];
}

/** Returns SQLite's plan for every query that `readData` makes. */
async function explainQueries(readData) {
  const execute = jest.spyOn(database, 'execute');
  await readData();
  const plans = await Promise.all(
    [...execute.mock.calls].map(([sql, parameters]) =>
      database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans.flat().map(({ detail }) => detail);
}

async function listQueriedTables(readData) {
  const steps = await explainQueries(readData);
  return steps.flatMap(step => step.match(/^(?:SCAN|SEARCH) (\w+)/)?.[1] ?? []);
}

describe('opening', () => {
  it.each([
    ['auto_vacuum', 2],
    ['foreign_keys', 1],
    ['journal_mode', 'wal'],
    ['user_version', 1],
  ])('sets %s to %s', async (name, expected) => {
    expect(await readPragma(name)).toBe(expected);
  });

  it('leaves a running session as it is', async () => {
    await store.saveBatch(buildRecord({ session: { state: 'running' } }), []);

    const reopenedStore = await openSqlSessionStore(database);

    expect(await reopenedStore.listSessions()).toMatchObject([{ state: 'running' }]);
  });

  it('rejects a newer schema without resetting it', async () => {
    await database.execute('PRAGMA user_version = 99');

    await expect(openSqlSessionStore(database)).rejects.toBeInstanceOf(NewerSchemaError);
    expect(await readPragma('user_version')).toBe(99);
  });
});

describe('writing', () => {
  it('stores nothing of a batch whose last statement fails', async () => {
    await expect(store.saveBatch(buildRecord(), buildReadings([0.5]))).rejects.toThrow('firstMs');

    expect(await store.listSessions()).toEqual([]);
  });

  it('saves a backlog that has more parameters than one SQL statement allows', async () => {
    const oneReadingPerChunk = buildReadings(listTimesMs(0, 7_100_000, 2000));

    await store.saveBatch(buildRecord(), oneReadingPerChunk);

    expect(await store.readSamples(SESSION_ID, 'accel', WHOLE_SESSION)).toHaveLength(3550);
  });

  it('writes only the open segment after many pauses', async () => {
    const segments = listTimesMs(0, 200, 1).map(startMs => ({ startMs, endMs: startMs }));
    const record = buildRecord({ segments: [...segments, { startMs: 200, endedAt: null }] });
    await store.saveBatch(record, []);
    const executeTransaction = jest.spyOn(database, 'executeTransaction');

    await store.saveBatch(record, []);

    const [statements] = executeTransaction.mock.lastCall;
    expect(statements.filter(({ sql }) => sql.includes('segments'))).toHaveLength(1);
  });
});

describe('reading', () => {
  it('lists 1,000 sessions without reading a sample', async () => {
    for (let index = 0; index < 1000; index += 1) {
      const record = buildRecord({
        session: { id: `session-${index}` },
        segments: [],
        results: [],
      });
      await store.saveBatch(record, buildReadings([0]));
    }

    expect(await store.listSessions()).toHaveLength(1000);
    expect(await listQueriedTables(() => store.listSessions())).toEqual(['sessions']);
  });

  it('reads a 2-hour record without reading a sample', async () => {
    const record = buildRecord({ session: { activeMs: 7_200_000 } });
    await store.saveBatch(record, buildReadings(listTimesMs(0, 7_200_000, 60_000)));

    expect(await listQueriedTables(() => store.readRecord(SESSION_ID))).toEqual([
      'sessions',
      'segments',
      'results',
    ]);
  });

  it('bounds a time range on both sides in the index', async () => {
    const range = { startMs: 7_140_000, endMs: 7_150_000 };

    expect(await explainQueries(() => store.readSamples(SESSION_ID, 'accel', range))).toEqual([
      'SEARCH chunks USING INDEX chunksByTime (sessionId=? AND sensorId=? AND firstMs>? AND firstMs<?)',
    ]);
  });

  it('reads an overview without the sample data', async () => {
    await store.saveBatch(buildRecord(), buildReadings([0, 20]));
    await database.execute('ALTER TABLE chunks DROP COLUMN data');

    expect(await store.readOverview(SESSION_ID, 'accel', 1000)).toEqual([
      { firstMs: 0, lastMs: 20, minima: [0, 0, 9.81], maxima: [0, 0, 9.81] },
    ]);
  });
});

describe.each([
  ['deleteSession', () => store.deleteSession(SESSION_ID)],
  ['deleteAllSessions', () => store.deleteAllSessions()],
])('%s', (_name, deleteSessions) => {
  it.each(['sessions', 'segments', 'results', 'chunks'])('leaves no row in %s', async table => {
    await store.saveBatch(buildRecord(), buildReadings([0]));

    await deleteSessions();

    expect(await database.execute(`SELECT * FROM ${table}`)).toEqual([]);
  });

  it('gives the space back', async () => {
    const emptyPageCount = await readPragma('page_count');
    await store.saveBatch(buildRecord(), buildReadings(listTimesMs(0, 60_000, 20)));
    expect(await readPragma('page_count')).toBeGreaterThan(emptyPageCount);

    await deleteSessions();

    expect(await readPragma('page_count')).toBe(emptyPageCount);
  });

  it('succeeds when only the release of space fails', async () => {
    await store.saveBatch(buildRecord(), []);
    jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error('disk I/O error'));

    await deleteSessions();

    expect(await store.listSessions()).toEqual([]);
  });

  it('rejects when its transaction fails', async () => {
    jest.spyOn(database, 'executeTransaction').mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(deleteSessions()).rejects.toThrow('disk I/O error');
  });
});
