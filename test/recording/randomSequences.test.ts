import fc from 'fast-check';
import { expectConsistentSession } from '../support/sessionConsistency';
import { openTestStore } from '../support/sqlStore';
import { startTestRun } from '../support/testRun';

const ACTIONS = {
  start: ({ recorder }) => recorder.startMeasuring(),
  pause: ({ recorder }) => recorder.pauseRun(),
  resume: ({ recorder }) => recorder.resumeRun(),
  stop: ({ recorder }) => recorder.stopRun(),
  enterBackground: ({ lifecycle }) => lifecycle.setForeground(false),
  enterForeground: ({ lifecycle }) => lifecycle.setForeground(true),
  failWrites: ({ unreliableStore }) => (unreliableStore.writeOutcome = 'fails'),
  failAfterCommit: ({ unreliableStore }) => (unreliableStore.writeOutcome = 'fails_after_commit'),
  restoreWrites: ({ unreliableStore }) => (unreliableStore.writeOutcome = 'succeeds'),
  failStream: ({ phone }) => phone.updateSettings({ failingStreamIds: ['accelerometer'] }),
  restoreStream: ({ phone }) => phone.updateSettings({ failingStreamIds: [] }),
  setDateBack: ({ clock }) => clock.shiftWallTime(-3_600_000),
  setDateForward: ({ clock }) => clock.shiftWallTime(86_400_000),
};

const stepArbitrary = fc.record({
  // Without the weights, most sequences would stop or stay paused after a few steps.
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 2, arbitrary: fc.constantFrom('pause', 'resume', 'resume', 'enterForeground') },
  ),
  delayMs: fc.integer({ min: 1, max: 1200 }),
  isStalled: fc.constantFrom(false, false, false, true),
});

function listExpectedRanges(steps) {
  const ranges = [{ startMs: 0, endMs: 0 }];
  let nowMs = 0;
  let isRunning = true;
  let isInForeground = true;
  for (const { action, delayMs } of steps) {
    nowMs += delayMs;
    if (isRunning) {
      ranges.at(-1).endMs = nowMs;
    }
    if (action === 'stop') {
      break;
    } else if (action === 'pause') {
      isRunning = false;
    } else if (action === 'enterBackground') {
      isRunning = false;
      isInForeground = false;
    } else if (action === 'enterForeground') {
      isInForeground = true;
    } else if (action === 'resume' && !isRunning && isInForeground) {
      isRunning = true;
      ranges.push({ startMs: nowMs, endMs: nowMs });
    }
  }
  return ranges;
}

async function runSteps(steps) {
  const run = await startTestRun('night_outdoor_work', { store: await openTestStore() });
  for (const { action, delayMs, isStalled } of steps) {
    await (isStalled ? run.clock.stallThread(delayMs) : run.clock.advanceTime(delayMs));
    ACTIONS[action](run);
  }
  await run.finishRun();
  ACTIONS.restoreWrites(run);
  await run.recorder.retrySave();
  return run;
}

it('stores exactly the active time and its samples for any sequence of commands and faults', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async steps => {
      const run = await runSteps(steps);

      expect(await run.readRecord()).toMatchObject({
        session: { state: 'completed' },
        segments: listExpectedRanges(steps),
      });
      await expectConsistentSession(run);
    }),
    { seed: 8, numRuns: 80 },
  ));
