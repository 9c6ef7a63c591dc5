import { PERMISSION_IDS } from '../../../dev/simulation/settings';
import { SimulatedPhone } from '../../../dev/simulation/SimulatedPhone';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { getSituation, SITUATION_IDS } from '../../../src/grading/situations';
import { Recorder } from '../../../src/recording/Recorder';
import { readStreamInfos } from '../../../src/sensors/availability';

const lifecycle = {
  isInForeground: () => true,
  subscribeToForeground: () => () => {},
  setKeepAwake: () => {},
};

async function measureGrades(profile, situationId) {
  const clock = new VirtualClock();
  const { sensorSource, deviceInfo } = new SimulatedPhone(clock, {
    profile,
    grantedPermissionIds: PERMISSION_IDS,
  });
  const recorder = new Recorder({
    sessionId: 'session',
    situation: getSituation(situationId),
    streamInfos: await readStreamInfos(sensorSource),
    store: { saveBatch: async () => {} },
    services: { clock, sensorSource, deviceInfo, lifecycle },
  });
  recorder.startWarmUp();
  await clock.advanceTime(60_000);
  const { results } = recorder.state.getState().record;
  return Object.fromEntries(results.map(({ sensorId, grade }) => [sensorId, grade]));
}

it.each(SITUATION_IDS)('complete_android earns only grade A in %s', async situationId => {
  const grades = await measureGrades('complete_android', situationId);

  expect(new Set(Object.values(grades))).toEqual(new Set(['A']));
});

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
