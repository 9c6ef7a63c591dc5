import { FakePhone, PLATFORMS } from '../support/FakePhone';

const VECTOR = { x: 0.1, y: -0.2, z: 0.3 };
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

it.each([
  ['android', 9.92],
  ['ios', -1.012],
] as const)('reads +9.92 m/s² on %s from z = %d', async (platform, z) => {
  const phone = new FakePhone(platform);
  const { events } = await phone.startStream('accelerometer');

  phone.emitSample('RNSensorsAccelerometer', { ...ZERO_VECTOR, z });

  expect(events[0].z).toBeCloseTo(9.92, 2);
});

describe.each(PLATFORMS)('on %s', platform => {
  it.each([
    ['gyroscope', 'RNSensorsGyroscope', VECTOR],
    ['magnetometer', 'RNSensorsMagnetometer', VECTOR],
    ['barometer', 'RNSensorsBarometer', { pressure: 1013.2 }],
  ] as const)('delivers %s values at their time of measurement', async (id, name, values) => {
    const phone = new FakePhone(platform);
    const { events } = await phone.startStream(id);

    phone.clock.stallThread(2000);
    phone.emitSample(name, values, 20);

    expect(events).toEqual([{ timestampMs: 20, ...values }]);
  });

  it('sets the interval before it starts the sensor', async () => {
    const phone = new FakePhone(platform);
    const { setUpdateInterval, startUpdates } = phone.modules.RNSensorsGyroscope;

    await phone.startStream('gyroscope', 25);

    expect(setUpdateInterval).toHaveBeenCalledWith(40);
    expect(setUpdateInterval.mock.invocationCallOrder[0]).toBeLessThan(
      startUpdates.mock.invocationCallOrder[0],
    );
  });

  it('keeps a running sensor on when the rate changes in one tick', async () => {
    const phone = new FakePhone(platform);
    const { unsubscribe } = await phone.startStream('gyroscope', 10);

    unsubscribe();
    await phone.startStream('gyroscope', 50);

    expect([...phone.runningStreamIds]).toEqual(['gyroscope']);
  });

  it('starts the sensor once when the rate changes before it has started', async () => {
    const phone = new FakePhone(platform);

    phone.observeStream('gyroscope', 10).unsubscribe();
    await phone.startStream('gyroscope', 50);

    expect(phone.modules.RNSensorsGyroscope.startUpdates).toHaveBeenCalledTimes(1);
  });

  it('reports a subscribed sensor as available', async () => {
    const phone = new FakePhone(platform);

    await phone.startStream('accelerometer');

    expect(await phone.readStatus('accelerometer')).toBe('available');
  });

  it('reports an absent sensor as missing', async () => {
    const phone = new FakePhone(platform);
    phone.modules.RNSensorsBarometer.isAvailable.mockRejectedValue(new Error('No barometer'));

    expect(await phone.readStatus('barometer')).toBe('missing');
  });

  it('reports a stream error as a fault', async () => {
    const phone = new FakePhone(platform);
    phone.modules.RNSensorsBarometer.isAvailable.mockRejectedValue(new Error('No barometer'));

    const { faults } = await phone.startStream('barometer');

    expect(faults).toEqual(['failed']);
  });
});

describe('on iOS', () => {
  async function emitCalibrationStates(states: boolean[]) {
    const phone = new FakePhone('ios');
    const observation = await phone.startStream('magnetometer');
    for (const isCalibrated of states) {
      const field = isCalibrated ? VECTOR : ZERO_VECTOR;
      phone.emitSample('RNSensorsMagnetometer', { ...field, isCalibrated });
    }
    await phone.flushPromises();
    return observation;
  }

  it('skips uncalibrated magnetic fields', async () => {
    const { events } = await emitCalibrationStates([false, false, true]);

    expect(events).toEqual([{ timestampMs: 0, ...VECTOR }]);
  });

  it('reports each loss of calibration once', async () => {
    const { faults } = await emitCalibrationStates([false, false, true, false, false]);

    expect(faults).toEqual(['uncalibrated', 'uncalibrated']);
  });

  it('turns the zeros of a Core Motion error into a fault', async () => {
    const phone = new FakePhone('ios');
    const observation = await phone.startStream('accelerometer');

    phone.emitSample('RNSensorsAccelerometer', { ...ZERO_VECTOR, uptimeMs: 0 });
    await phone.flushPromises();

    expect(observation).toMatchObject({ events: [], faults: ['failed'] });
  });
});
