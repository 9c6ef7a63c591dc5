import { SITUATION_IDS } from '../../src/grading/situations';
import { createTestRun } from '../support/testRun';

it('has ten situations', () => {
  expect(SITUATION_IDS).toHaveLength(10);
});

it.each(SITUATION_IDS)('gives a healthy phone a score of 100 in %s', async situationId => {
  const run = await createTestRun(situationId);

  run.recorder.startWarmUp();
  await run.clock.advanceTime(60_000);

  expect((await run.finishRun()).session.score).toBe(100);
});
