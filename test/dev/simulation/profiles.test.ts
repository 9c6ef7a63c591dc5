import { createTestRun } from '../../support/testRun';

async function measureGrades(profile, situationId) {
  const run = await createTestRun(situationId, { simulation: { profile } });
  run.recorder.startWarmUp();
  await run.clock.advanceTime(60_000);
  const { results } = await run.finishRun();
  return Object.fromEntries(results.map(({ sensorId, grade }) => [sensorId, grade]));
}

it('budget_android earns a mix of grades', async () => {
  expect(await measureGrades('budget_android', 'cycling')).toEqual({
    latLon: 'B',
    speed: 'B',
    accel: 'B',
    gyro: 'F',
    heading: 'C',
    relAltitude: 'F',
  });
});

it('iphone fails only the signals that iOS does not expose', async () => {
  expect(await measureGrades('iphone', 'mountain_hiking')).toEqual({
    latLon: 'A',
    altitude: 'A',
    heading: 'A',
    pressure: 'A',
    relAltitude: 'A',
    satellites: 'F',
    dbm: 'F',
  });
});
