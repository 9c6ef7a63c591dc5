import { SimulatedPhone } from '../../dev/simulation/SimulatedPhone';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import { readStreamInfos } from '../../src/sensors/availability';
import { LiveMonitor } from '../../src/sensors/LiveMonitor';
import { listTimesMs } from '../support/records';

/** The accelerometer delivers at 50 ms, 150 ms and so on. */
async function startMonitor(sensorId, settings = {}) {
  const clock = new VirtualClock();
  const accelerometer = { rateRatio: 1, jitterRatio: 0, firstEventDelayMs: 50 };
  const phone = new SimulatedPhone(clock, { deliveryOverrides: { accelerometer }, ...settings });
  const { sensorSource } = phone;
  const monitor = new LiveMonitor({ sensorSource, clock }, { sensorId, rateHz: 10 });
  const stopMeasuring = monitor.startMeasuring(await readStreamInfos(sensorSource));
  await clock.advanceTime(1000);
  return { clock, phone, monitor, stopMeasuring };
}

it('waits while the sensor has sent nothing', async () => {
  const { monitor } = await startMonitor('accel', { silentStreamIds: ['accelerometer'] });

  expect(monitor.getStatus()).toBe('waiting');
});

it.each([
  [3000, 'live'],
  [3001, 'stale'],
])('after %d ms of silence, is %s', async (silenceMs, expected) => {
  const { monitor, phone, clock } = await startMonitor('accel');

  phone.updateSettings({ silentStreamIds: ['accelerometer'] });
  await clock.advanceTimeTo(950 + silenceMs);

  expect(monitor.getStatus()).toBe(expected);
});

it('keeps only the last 10 s', async () => {
  const { monitor, clock } = await startMonitor('accel');

  await clock.advanceTimeTo(25_000);

  expect(monitor.readWindow().readings.map(({ t }) => t)).toEqual(listTimesMs(15_050, 25_000, 100));
});

it('reports the time to the first sample', async () => {
  expect((await startMonitor('accel')).monitor.getTimeToFirstSampleMs()).toBe(50);
});

it.each([
  [false, 50],
  [true, null],
])(
  'with isMotionFrozen %s, reports %p ms since the last change',
  async (isMotionFrozen, expected) => {
    const { monitor } = await startMonitor('accel', { isMotionFrozen });

    expect(monitor.getTimeSinceChangeMs()).toBe(expected);
  },
);

it('reports a fault until the next reading', async () => {
  const { monitor, phone, clock } = await startMonitor('heading', { isCompassUncalibrated: true });
  expect(monitor.getFault()).toBe('uncalibrated');

  phone.updateSettings({ isCompassUncalibrated: false });
  await clock.advanceTime(500);

  expect(monitor.getFault()).toBeNull();
});

it.each([
  ['fails', { failingStreamIds: ['gyroscope'] }],
  ['is missing', { profile: 'budget_android' }],
])('measures gravity when the gyroscope %s', async (_name, settings) => {
  const { monitor } = await startMonitor('gravity', settings);

  expect([monitor.getStatus(), monitor.getFault()]).toEqual(['live', null]);
});

it('releases every stream when it stops', async () => {
  const { phone, stopMeasuring } = await startMonitor('heading');
  expect(phone.listActiveStreamIds()).toEqual(['magnetometer', 'accelerometer', 'gyroscope']);

  stopMeasuring();

  expect(phone.listActiveStreamIds()).toEqual([]);
});
