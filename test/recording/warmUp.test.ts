import { createTestRun } from '../support/testRun';

async function startWarmUp(simulation = {}) {
  const run = await createTestRun('coastal_walking', { simulation });
  run.recorder.startWarmUp();
  await run.clock.advanceTime(4000);
  return run;
}

it('waits for the streams that have delivered nothing', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  expect(run.getState()).toMatchObject({ phase: 'warming_up', waitingStreamIds: ['location'] });
});

it('stores no session while it waits', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  expect(await run.readRecord()).toBeNull();
});

it('does not count the wait for a fix against the phone', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  run.phone.updateSettings({ hasNoGpsFix: false });
  await run.clock.advanceTime(12_000);

  expect((await run.finishRun()).session).toMatchObject({ score: 100, verdict: 'capable' });
});

it('does not take a cached fix for a fresh one', async () => {
  const location = { firstEventDelayMs: -5000, maxRateHz: 0.01 };

  const run = await startWarmUp({ deliveryOverrides: { location } });

  expect(run.deliveredEvents.filter(({ streamId }) => streamId === 'location')).toHaveLength(1);
  expect(run.getState().waitingStreamIds).toEqual(['location']);
});

it('opens segment 0 on Start now', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  await run.recorder.startMeasuring();

  expect(await run.readRecord()).toMatchObject({
    session: { state: 'running', startedAt: '2027-01-09T12:00:04.000Z', endedAt: null },
    segments: [{ index: 0, startMs: 0, endedAt: null }],
  });
});

it('ends without a session on Cancel', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  await run.finishRun();

  expect(run.getState().phase).toBe('cancelled');
  expect(await run.readRecord()).toBeNull();
});

it('releases the sensors on Cancel', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true });

  await run.finishRun();

  expect(run.phone.listActiveStreamIds()).toEqual([]);
});

it.each([
  ['an unavailable stream', { grantedPermissionIds: [] }],
  ['a stream that fails', { failingStreamIds: ['location'] }],
])('does not wait for %s', async (_name, simulation) => {
  expect((await startWarmUp(simulation)).getState().phase).toBe('running');
});

it('waits for an uncalibrated compass', async () => {
  const run = await startWarmUp({ isCompassUncalibrated: true });

  expect(run.getState()).toMatchObject({
    waitingStreamIds: ['magnetometer'],
    faults: new Map([['magnetometer', 'uncalibrated']]),
  });
});

it('does not wait for a failed stream after a return to the foreground', async () => {
  const run = await startWarmUp({ hasNoGpsFix: true, failingStreamIds: ['cellular'] });

  run.lifecycle.setForeground(false);
  run.lifecycle.setForeground(true);
  await run.clock.advanceTime(2000);

  expect(run.getState().waitingStreamIds).toEqual(['location']);
});

it('starts only in the foreground, even with no stream to wait for', async () => {
  const simulation = { failingStreamIds: ['accelerometer', 'gyroscope', 'barometer'] };
  const run = await createTestRun('work_at_height', { simulation });
  run.lifecycle.setForeground(false);
  run.recorder.startWarmUp();
  await run.clock.advanceTime(3000);

  run.lifecycle.setForeground(true);
  await run.clock.advanceTime(500);

  expect(run.recorder.getActiveMs()).toBe(500);
});
