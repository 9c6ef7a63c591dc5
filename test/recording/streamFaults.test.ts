import { listReasons } from '../../src/grading/reasons';
import { startTestRun } from '../support/testRun';

async function runWithGyroscopeFault() {
  const run = await startTestRun('work_at_height');
  await run.clock.advanceTime(2500);
  run.phone.updateSettings({ failingStreamIds: ['gyroscope'] });
  await run.clock.advanceTime(9500);
  return run;
}

it('lowers only the grade of the failed stream', async () => {
  const run = await runWithGyroscopeFault();

  const { results } = await run.finishRun();

  expect(results.map(({ grade }) => grade)).toEqual(['A', 'F', 'A', 'A', 'A']);
});

it('names the fault as the cause of the dropout', async () => {
  const run = await runWithGyroscopeFault();

  const { results } = await run.finishRun();

  expect(listReasons(results[1], 12_000)).toEqual(['low_rate', 'high_dropout', 'fault_failed']);
});

it('shows the fault while it lasts', async () => {
  const run = await runWithGyroscopeFault();

  expect([...run.getState().faults]).toEqual([['gyroscope', 'failed']]);
});

it('clears the fault when the stream recovers', async () => {
  const run = await runWithGyroscopeFault();

  run.phone.updateSettings({ failingStreamIds: [] });
  await run.clock.advanceTime(100);

  expect([...run.getState().faults]).toEqual([]);
});
