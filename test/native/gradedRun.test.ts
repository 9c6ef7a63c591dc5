import { getSituation } from '../../src/grading/situations';
import { DELIVERY_DELAY_MS, Recorder } from '../../src/recording/Recorder';
import { readStreamInfos } from '../../src/sensors/availability';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { FakePhone, PLATFORMS } from './support/FakePhone';

const RUN_MS = 60_000;
const HOUR_MS = 3_600_000;

/** Records one minute of night outdoor work, and calls `onHalfway` after 30 s. */
async function recordRun(
  phone: FakePhone,
  { onHalfway = () => {}, hasLightEvent = true, satelliteTimeOffsetMs = 0 } = {},
) {
  const { clock, sensorSource, platform } = phone;
  const store = new InMemorySessionStore();
  const deviceInfo = {
    model: 'Phone',
    platform,
    osVersion: '1',
    appVersion: '1',
    languageCodes: [],
  };
  const recorder = new Recorder({
    sessionId: 'session',
    situation: getSituation('night_outdoor_work'),
    streamInfos: await readStreamInfos(sensorSource),
    store,
    services: { clock, sensorSource, deviceInfo, lifecycle: new FakeLifecycle() },
  });
  recorder.startWarmUp();
  await recorder.startMeasuring();
  await phone.flushPromises();

  const satelliteStartMs = clock.getWallTimeMs() + satelliteTimeOffsetMs;
  for (let timeMs = 0; timeMs < RUN_MS; timeMs += 40) {
    clock.startTimer(() => {
      phone.emitSample('RNSensorsAccelerometer', { x: 0, y: 0, z: 1 }, timeMs);
      if (timeMs % 1000 === 0) {
        phone.emitFix({ timestamp: satelliteStartMs + timeMs }, timeMs);
      }
    }, timeMs);
  }
  phone.emitAmbientChange({ streamId: 'proximity', value: 0 });
  if (hasLightEvent) {
    phone.emitAmbientChange({ streamId: 'light', value: 2 });
  }

  await clock.advanceTime(RUN_MS / 2);
  onHalfway();
  await clock.advanceTime(RUN_MS - clock.getMonotonicMs());
  await Promise.all([recorder.stopRun(), clock.advanceTime(DELIVERY_DELAY_MS)]);

  const { session, results } = (await store.readRecord('session'))!;
  const resultsBySensor = Object.fromEntries(results.map(result => [result.sensorId, result]));
  return { activeMs: session.activeMs, score: session.score, results: resultsBySensor };
}

it('scores a healthy Android phone 100', async () => {
  expect(await recordRun(new FakePhone('android'))).toMatchObject({ activeMs: 60_000, score: 100 });
});

it.each([
  ['A', true],
  ['F', false],
])('grades 60 s of silent light %s when hasLightEvent is %s', async (grade, hasLightEvent) => {
  const { results } = await recordRun(new FakePhone('android'), { hasLightEvent });

  expect(results.light.grade).toBe(grade);
});

describe.each(PLATFORMS)('on %s', platform => {
  it.each([
    [HOUR_MS, 0],
    [-HOUR_MS, 0],
    [0, 2000],
    [HOUR_MS, 2000],
  ])(
    'a wall-clock jump of %d ms with a stall of %d ms changes no result',
    async (jumpMs, stallMs) => {
      const undisturbedRun = await recordRun(new FakePhone(platform));
      const phone = new FakePhone(platform);

      const disturbedRun = await recordRun(phone, {
        onHalfway() {
          phone.clock.stallThread(stallMs);
          phone.clock.shiftWallTime(jumpMs);
        },
      });

      expect(disturbedRun).toEqual(undisturbedRun);
    },
  );

  it.each([30_000, -30_000])('loses no fix %d ms off satellite time', async offsetMs => {
    const phone = new FakePhone(platform);

    const { results } = await recordRun(phone, { satelliteTimeOffsetMs: offsetMs });

    expect(results.latLon).toMatchObject({ samples: 60, grade: 'A' });
  });
});
