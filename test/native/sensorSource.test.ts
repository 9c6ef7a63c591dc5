import { readStreamInfos, STREAM_IDS } from '../../src/sensors/availability';
import { FakePhone, PLATFORMS } from './support/FakePhone';

const HARDWARE = { name: 'LSM6DSR', vendor: 'STMicro', maximumRange: 156.9, resolution: 0.0048 };

describe.each(PLATFORMS)('on %s', platform => {
  it('leaves nothing running after an immediate unsubscribe', async () => {
    const phone = new FakePhone(platform);

    STREAM_IDS.forEach(streamId => phone.observeStream(streamId).unsubscribe());
    await phone.clock.advanceTime(5000);

    expect([...phone.runningStreamIds]).toEqual([]);
    expect(phone.clock.getTimerCount()).toBe(0);
  });

  it('leaves nothing running after streams that have delivered are unsubscribed', async () => {
    const phone = new FakePhone(platform);
    const observations = STREAM_IDS.map(streamId => phone.observeStream(streamId));
    phone.emitAmbientChange({ streamId: 'proximity', value: 0 });
    await phone.clock.advanceTime(5000);

    observations.forEach(({ unsubscribe }) => unsubscribe());

    expect([...phone.runningStreamIds]).toEqual([]);
    expect(phone.clock.getTimerCount()).toBe(0);
  });

  it('ignores a second unsubscribe of an earlier subscription', async () => {
    const phone = new FakePhone(platform);
    const first = await phone.startStream('location');
    first.unsubscribe();
    await phone.startStream('location');

    first.unsubscribe();

    expect([...phone.runningStreamIds]).toEqual(['location']);
  });

  it('reads every status without a dialog', async () => {
    const phone = new FakePhone(platform);

    await readStreamInfos(phone.sensorSource);

    expect(phone.permissionLibrary.requestMultiple).not.toHaveBeenCalled();
  });

  it('reads every status without starting a sensor', async () => {
    const phone = new FakePhone(platform);

    await readStreamInfos(phone.sensorSource);

    expect([...phone.runningStreamIds]).toEqual([]);
  });

  it('reports no fault after unsubscribe', async () => {
    const phone = new FakePhone(platform);
    phone.modules.AmbientSensors.startUpdates.mockRejectedValue(new Error('start_failed'));

    const { faults, unsubscribe } = phone.observeStream('proximity');
    unsubscribe();
    await phone.flushPromises();

    expect(faults).toEqual([]);
  });

  it('does not report a cached error synchronously', async () => {
    const phone = new FakePhone(platform);
    phone.modules.RNSensorsGyroscope.isAvailable.mockRejectedValue(new Error('No gyroscope'));
    await phone.startStream('gyroscope');

    const { faults } = phone.observeStream('gyroscope');

    expect(faults).toEqual([]);
  });
});

it.each([
  ['android', []],
  ['ios', ['satellites', 'cellular', 'light']],
] as const)('on %s the streams that are not exposed are %j', async (platform, expected) => {
  const infos = await readStreamInfos(new FakePhone(platform).sensorSource);

  expect(STREAM_IDS.filter(id => infos[id].status === 'not_exposed')).toEqual(expected);
});

describe('hardware details', () => {
  it('converts the minimum delay to a maximum rate', async () => {
    const phone = new FakePhone('android');
    phone.modules.Handset.readSensorHardware.mockResolvedValue({ ...HARDWARE, minDelayUs: 2500 });

    const { hardware } = await phone.sensorSource.getStreamInfo('accelerometer');

    expect(hardware).toEqual({
      name: 'LSM6DSR',
      vendor: 'STMicro',
      range: 156.9,
      resolution: 0.0048,
      unit: 'm/s²',
      maxRateHz: 400,
    });
  });

  it.each([0, 200_000])('gives light no maximum rate at minDelayUs %d', async minDelayUs => {
    const phone = new FakePhone('android');
    phone.modules.Handset.readSensorHardware.mockResolvedValue({ ...HARDWARE, minDelayUs });

    const { hardware } = await phone.sensorSource.getStreamInfo('light');

    expect(hardware?.maxRateHz).toBeNull();
  });

  it('is null on iOS, which resolves with undefined', async () => {
    const phone = new FakePhone('ios');
    phone.modules.Handset.readSensorHardware.mockResolvedValue(undefined);

    expect((await phone.sensorSource.getStreamInfo('gyroscope')).hardware).toBeNull();
  });
});
