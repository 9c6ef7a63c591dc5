import { startTestRun } from '../support/testRun';

afterEach(() => jest.restoreAllMocks());

it('stores the handset with the session', async () => {
  const run = await startTestRun('work_at_height', { simulation: { profile: 'iphone' } });

  const { session } = await run.finishRun();

  expect(session).toMatchObject({
    deviceModel: 'Simulated iPhone',
    platform: 'ios',
    osVersion: '18.2',
  });
});

it('stores a time zone east of UTC as a positive offset', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  const run = await startTestRun('work_at_height');

  const { session } = await run.finishRun();

  expect(session.utcOffsetMinutes).toBe(540);
});

it('stores the hardware details with each result', async () => {
  const run = await startTestRun('work_at_height');

  const { results } = await run.finishRun();

  expect(results.map(({ hardware }) => hardware.name)).toEqual([
    'SD600 Accelerometer',
    'SD600 Gyroscope',
    'SD280 Barometer',
    'SD280 Barometer',
    'SD600 Accelerometer',
  ]);
});

it('stores a refused permission as the status behind an F', async () => {
  const run = await startTestRun('running', { simulation: { grantedPermissionIds: [] } });
  await run.clock.advanceTime(2000);

  const { results } = await run.finishRun();

  expect(results[0]).toMatchObject({
    sensorId: 'latLon',
    status: 'permission_needed',
    available: false,
    dropoutPct: 100,
    grade: 'F',
  });
});
