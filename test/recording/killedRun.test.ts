import fc from 'fast-check';
import initSqlJs from 'sql.js';
import { SqlJsDatabase } from '../../dev/simulation/SqlJsDatabase';
import { openSqlSessionStore } from '../../src/storage/SqlSessionStore';
import { expectConsistentSession } from '../support/sessionConsistency';
import { startTestRun } from '../support/testRun';

const PAUSE_START_MS = 2500;
const PAUSE_END_MS = 4000;
const killTimeArbitrary = fc.integer({ min: 0, max: 7000 });

async function runUntil(timeMs) {
  const { Database } = await initSqlJs();
  const connection = new Database();
  const store = await openSqlSessionStore(new SqlJsDatabase(connection));
  const run = await startTestRun('work_at_height', { store });
  run.clock.startTimer(() => run.recorder.pauseRun(), PAUSE_START_MS);
  run.clock.startTimer(() => run.recorder.resumeRun(), PAUSE_END_MS);
  await run.clock.advanceTime(timeMs);
  return { ...run, connection };
}

/** Abandons the run, and opens a copy of its database file as the next launch does. */
async function expectRecoveryFromKill({ connection, recorder, deliveredEvents }) {
  const { Database } = await initSqlJs();
  const store = await openSqlSessionStore(new SqlJsDatabase(new Database(connection.export())));
  await store.markInterruptedSessions();

  const [session] = await store.listSessions();
  expect(session).toMatchObject({ state: 'interrupted', endedAt: expect.any(String) });
  expect(recorder.getActiveMs() - session.activeMs).toBeLessThanOrEqual(1000);
  await expectConsistentSession({ store, deliveredEvents });
}

it('loses at most the last second when the app is killed between writes', () =>
  fc.assert(
    fc.asyncProperty(killTimeArbitrary, async timeMs => {
      await expectRecoveryFromKill(await runUntil(timeMs));
    }),
    { seed: 5, numRuns: 25 },
  ));

it('loses at most the last second when the app is killed at any statement of a write', () =>
  fc.assert(
    fc.asyncProperty(killTimeArbitrary, fc.nat(12), async (timeMs, statementCount) => {
      const run = await runUntil(timeMs);
      const prepareStatement = run.connection.prepare.bind(run.connection);
      let remainingCount = statementCount;
      jest.spyOn(run.connection, 'prepare').mockImplementation(sql => {
        remainingCount -= 1;
        if (remainingCount < 0) {
          throw new Error(`Killed after statementCount ${statementCount}`);
        }
        return prepareStatement(sql);
      });

      while (remainingCount >= 0) {
        await run.clock.advanceTime(100 - (run.clock.getMonotonicMs() % 100));
      }

      run.connection.prepare.mockRestore();
      await expectRecoveryFromKill(run);
    }),
    { seed: 5, numRuns: 25 },
  ));
