import { expectConsistentSession } from '../support/sessionConsistency';
import { openTestStore } from '../support/sqlStore';
import { startTestRun } from '../support/testRun';

let run;

beforeEach(async () => {
  run = await startTestRun('work_at_height', { store: await openTestStore() });
});

async function writeBatches(batchCount, writeOutcome) {
  run.unreliableStore.writeOutcome = writeOutcome;
  await run.clock.advanceTime(batchCount * 1000);
}

it.each(['fails', 'fails_after_commit'])(
  'stores each sample once after a write that %s',
  async outcome => {
    await writeBatches(4, outcome);

    await writeBatches(1, 'succeeds');

    expect((await run.readRecord()).session.activeMs).toBe(5000);
    await expectConsistentSession(run);
  },
);

it.each([
  [2, false],
  [3, true],
])('after %d failures in a row, hasWriteError is %s', async (failureCount, expected) => {
  await writeBatches(failureCount, 'fails');

  expect(run.getState()).toMatchObject({ phase: 'running', hasWriteError: expected });
});

it('counts failures from the last successful write', async () => {
  await writeBatches(3, 'fails');
  await writeBatches(1, 'succeeds');

  await writeBatches(2, 'fails');

  expect(run.getState().hasWriteError).toBe(false);
});

it('retries during a pause', async () => {
  await writeBatches(1, 'fails');
  await run.recorder.pauseRun();

  await writeBatches(1, 'succeeds');

  expect((await run.readRecord()).session).toMatchObject({ state: 'paused', activeMs: 1000 });
});

it('loses no batch that is taken while a slow write is in progress', async () => {
  jest
    .spyOn(run.store, 'saveBatch')
    .mockImplementationOnce(
      () => new Promise((_resolve, reject) => run.clock.startTimer(reject, 2500)),
    );

  await writeBatches(4, 'succeeds');

  expect((await run.finishRun()).session.activeMs).toBe(4000);
  await expectConsistentSession(run);
});

describe('when the write at Stop fails', () => {
  beforeEach(async () => {
    await writeBatches(2, 'fails');
    await run.finishRun();
  });

  it('reports the failure', () => {
    expect(run.getState().phase).toBe('save_failed');
  });

  it('reports a failed retry', async () => {
    await run.recorder.retrySave();

    expect(run.getState().phase).toBe('save_failed');
  });

  it('saves the whole session on a successful retry', async () => {
    run.unreliableStore.writeOutcome = 'succeeds';

    await Promise.all([run.recorder.retrySave(), run.recorder.retrySave()]);

    expect(run.getState().phase).toBe('saved');
    expect((await run.readRecord()).session).toMatchObject({ state: 'completed', activeMs: 2000 });
    await expectConsistentSession(run);
  });
});
