import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import {
  buildReading,
  buildReadings,
  buildRecord,
  listTimesMs,
  SESSION_ID,
  WHOLE_SESSION,
} from '../support/records';
import { openTestStore } from '../support/sqlStore';

const RUNNING_RECORD = buildRecord({
  session: { state: 'running', endedAt: null, activeMs: 4321, score: 40, verdict: 'not_capable' },
  results: [{ samples: 7, grade: 'C' }],
});

describe.each([
  ['the SQL store', openTestStore],
  ['the in-memory store', async () => new InMemorySessionStore()],
])('%s', (_name, openStore) => {
  let store;

  beforeEach(async () => {
    store = await openStore();
  });

  async function readTimesMs(range = WHOLE_SESSION, sessionId = SESSION_ID) {
    return (await store.readSamples(sessionId, 'accel', range)).map(({ t }) => t);
  }

  async function listSessionIds() {
    return (await store.listSessions()).map(({ id }) => id);
  }

  it('reads back every field of a record, with results in requirement order', async () => {
    const hardware = {
      name: 'IMU',
      vendor: 'V',
      range: 78.4,
      resolution: 0.002,
      unit: 'rad/s',
      maxRateHz: null,
    };
    const record = buildRecord({
      session: { utcOffsetMinutes: -210, pauseCount: 1 },
      segments: [{ endMs: 30_000 }, { startMs: 50_000, endMs: 80_000 }],
      results: [
        { sensorId: 'latLon', status: 'permission_needed', firstSampleDelayMs: null },
        { sensorId: 'gyro', achievedHz: 49.4 / 3, isConstant: true, fault: 'failed', hardware },
        { sensorId: 'altitude', meanAccuracy: 0.1 + 0.2, requirement: { maxAccuracyM: 30 } },
      ],
    });

    await store.saveBatch(record, []);

    expect(await store.readRecord(SESSION_ID)).toEqual(record);
  });

  it('returns null for an unknown session', async () => {
    expect(await store.readRecord('unknown')).toBeNull();
  });

  it('updates the session, its segments and its results with each batch', async () => {
    const record = buildRecord({
      session: { pauseCount: 2 },
      segments: [{ endMs: 5000 }, { startMs: 6000, endMs: 7000 }, { startMs: 8000 }],
    });
    await store.saveBatch(RUNNING_RECORD, []);

    await store.saveBatch(record, []);

    expect(await store.readRecord(SESSION_ID)).toEqual(record);
  });

  it('reads back the samples of one sensor unrounded', async () => {
    const reading = buildReading({ sensorId: 'latLon', values: [37.123456789012, -1e-300] });
    await store.saveBatch(buildRecord(), [reading, buildReading()]);

    const samples = await store.readSamples(SESSION_ID, 'latLon', WHOLE_SESSION);

    expect(samples).toEqual([{ ...reading, sessionId: SESSION_ID }]);
  });

  it('tells an accuracy of 0 from none', async () => {
    const readings = [0, null, 3.3].map((accuracy, t) => buildReading({ t, accuracy }));

    await store.saveBatch(buildRecord(), readings);

    expect(await store.readSamples(SESSION_ID, 'accel', WHOLE_SESSION)).toMatchObject(readings);
  });

  it.each([
    [0, 1, [0]],
    [1999, 2001, [1999, 2000]],
    [1, 1999, []],
    [3999, 9000, [3999]],
    [9001, 20_000, []],
  ])('reads the range from %d ms to under %d ms', async (startMs, endMs, expected) => {
    await store.saveBatch(buildRecord(), buildReadings([0, 1999, 2000, 3999, 9000]));

    expect(await readTimesMs({ startMs, endMs })).toEqual(expected);
  });

  it('stores no sample twice when a batch is repeated with later readings', async () => {
    await store.saveBatch(RUNNING_RECORD, buildReadings(listTimesMs(0, 3000, 100)));

    await store.saveBatch(RUNNING_RECORD, buildReadings(listTimesMs(0, 7000, 100)));

    expect(await readTimesMs()).toEqual(listTimesMs(0, 7000, 100));
  });

  it.each([2000, 1999.5])('gives the extremes in buckets of %d ms', async bucketMs => {
    const valueLists = [
      [1, -5],
      [3, -7],
      [2, 0],
    ];
    for (const [index, values] of valueLists.entries()) {
      const timesMs = [index * 1000, index * 1000 + 500];
      await store.saveBatch(
        RUNNING_RECORD,
        buildReadings(timesMs, { sensorId: 'pitchRoll', values }),
      );
    }

    expect(await store.readOverview(SESSION_ID, 'pitchRoll', bucketMs)).toEqual([
      { firstMs: 0, lastMs: 1500, minima: [1, -7], maxima: [3, -5] },
      { firstMs: 2000, lastMs: 2500, minima: [2, 0], maxima: [2, 0] },
    ]);
  });

  it('splits an overview bucket at a pause', async () => {
    const readings = [...buildReadings([0, 100]), ...buildReadings([700], { segmentIndex: 1 })];
    await store.saveBatch(RUNNING_RECORD, readings);

    expect(await store.readOverview(SESSION_ID, 'accel', 60_000)).toMatchObject([
      { firstMs: 0, lastMs: 100 },
      { firstMs: 700, lastMs: 700 },
    ]);
  });

  it('lists sessions newest first', async () => {
    for (const [id, day] of Object.entries({ a: '02', b: '03', c: '01', d: '03' })) {
      const startedAt = `2027-01-${day}T00:00:00.000Z`;
      await store.saveBatch(buildRecord({ session: { id, startedAt } }), []);
    }

    expect(await listSessionIds()).toEqual(['d', 'b', 'a', 'c']);
  });

  it.each(["'); DROP TABLE sessions; --", 'a\0b', '옥상 🧗\n"屋上"', '007', '\ud83d', ''])(
    'keeps the text %j unchanged',
    async text => {
      await store.saveBatch(buildRecord(), []);

      await store.updateText(SESSION_ID, 'note', text);

      expect(await store.listSessions()).toMatchObject([{ label: '', note: text }]);
    },
  );

  it('keeps a stored label when a later batch is saved', async () => {
    await store.saveBatch(RUNNING_RECORD, []);
    await store.updateText(SESSION_ID, 'label', 'Roof');

    await store.saveBatch(buildRecord(), []);

    expect(await store.listSessions()).toMatchObject([{ label: 'Roof', state: 'completed' }]);
  });

  it('marks a running session interrupted, and ends it at its last batch', async () => {
    await store.saveBatch(RUNNING_RECORD, []);

    await store.markInterruptedSessions();

    const endedAt = '2027-01-09T12:00:04.321Z';
    expect(await store.readRecord(SESSION_ID)).toEqual({
      session: { ...RUNNING_RECORD.session, state: 'interrupted', endedAt },
      segments: [{ ...RUNNING_RECORD.segments[0], endedAt }],
      results: RUNNING_RECORD.results,
    });
  });

  it('marks a paused session interrupted, and ends it with its last segment', async () => {
    const endedAt = '2027-01-09T11:00:00.000Z';
    const session = { state: 'paused', endedAt: null };
    await store.saveBatch(buildRecord({ session, segments: [{}, { endedAt }] }), []);

    await store.markInterruptedSessions();

    expect(await store.listSessions()).toMatchObject([{ state: 'interrupted', endedAt }]);
  });

  it('does not mark a completed session interrupted', async () => {
    await store.saveBatch(buildRecord(), []);

    await store.markInterruptedSessions();

    expect(await store.readRecord(SESSION_ID)).toEqual(buildRecord());
  });

  describe('with two sessions', () => {
    beforeEach(async () => {
      await store.saveBatch(buildRecord(), buildReadings([1]));
      await store.saveBatch(buildRecord({ session: { id: 'other' } }), buildReadings([2]));
    });

    it('deletes one session with its samples, and keeps the other', async () => {
      await store.deleteSession(SESSION_ID);

      expect(await listSessionIds()).toEqual(['other']);
      expect(await readTimesMs()).toEqual([]);
      expect(await readTimesMs(WHOLE_SESSION, 'other')).toEqual([2]);
    });

    it('deletes all sessions with their samples', async () => {
      await store.deleteAllSessions();

      expect(await listSessionIds()).toEqual([]);
      expect(await readTimesMs()).toEqual([]);
    });

    it('applies calls in order when they are not awaited', async () => {
      const [, deletedRecord, , savedRecord] = await Promise.all([
        store.deleteSession(SESSION_ID),
        store.readRecord(SESSION_ID),
        store.saveBatch(buildRecord(), []),
        store.readRecord(SESSION_ID),
        store.deleteAllSessions(),
      ]);

      expect([deletedRecord, savedRecord]).toEqual([null, buildRecord()]);
    });
  });
});
