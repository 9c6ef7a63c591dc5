import { FakePhone, PLATFORMS } from '../support/FakePhone';

const SERVICES_OFF = { hasReceiver: true, isEnabled: false };
const LOCATION_PERMISSIONS = {
  android: 'android.permission.ACCESS_FINE_LOCATION',
  ios: 'ios.permission.LOCATION_WHEN_IN_USE',
};

it.each([
  ['android', { distanceFilter: 0, interval: 1000, forceLocationManager: true }],
  ['ios', { distanceFilter: -1, accuracy: { ios: 'bestForNavigation' } }],
] as const)('requests every fix on %s', async (platform, options) => {
  const phone = new FakePhone(platform);

  await phone.startStream('location');

  expect(phone.modules.RNFusedLocation.startObserving.mock.calls).toMatchObject([[options]]);
});

it.each([
  ['android', { altitude: null, speed: null }, { altitude: null, speed: null }],
  ['android', { altitude: 0, speed: 0 }, { altitude: 0, speed: 0 }],
  ['android', { altitudeAccuracy: undefined }, { altitude: 38, altitudeAccuracy: null }],
  ['android', { accuracy: null }, { latitude: 37.5665, accuracy: null }],
  ['ios', { speed: -1 }, { speed: null }],
  ['ios', { altitude: 0, altitudeAccuracy: -1 }, { altitude: null, altitudeAccuracy: null }],
  ['ios', { altitude: -28, speed: 0 }, { altitude: -28, speed: 0 }],
] as const)('on %s converts %j to %j', async (platform, coords, expected) => {
  const phone = new FakePhone(platform);
  const { events } = await phone.startStream('location');

  phone.emitFix({ coords });

  expect(events).toMatchObject([expected]);
});

it('drops an iOS fix whose position is invalid', async () => {
  const phone = new FakePhone('ios');
  const { events } = await phone.startStream('location');

  phone.emitFix({ coords: { accuracy: -1 } });

  expect(events).toEqual([]);
});

it('reports location as missing on an Android phone without GPS', async () => {
  const phone = new FakePhone('android');
  const state = { hasReceiver: false, isEnabled: false };
  phone.modules.Handset.readLocationState.mockResolvedValue(state);

  expect(await phone.readStatus('location')).toBe('missing');
});

describe.each(PLATFORMS)('on %s', platform => {
  it('keeps the age of a cached fix', async () => {
    const phone = new FakePhone(platform);
    const { events } = await phone.startStream('location');

    phone.emitFix({}, -45_000);

    expect(events).toMatchObject([{ timestampMs: -45_000 }]);
  });

  it('drops a repeated fix', async () => {
    const phone = new FakePhone(platform);
    const { events } = await phone.startStream('location');

    phone.emitFix({ timestamp: 1_799_496_000_000 }, -0.01);
    phone.emitFix({ timestamp: 1_799_496_000_000 }, 0);

    expect(events).toHaveLength(1);
  });

  it('reports location services that are off before a refused permission', async () => {
    const phone = new FakePhone(platform);
    phone.modules.Handset.readLocationState.mockResolvedValue(SERVICES_OFF);
    phone.deniedPermissions.add(LOCATION_PERMISSIONS[platform]);

    expect(await phone.readStatus('location')).toBe('disabled');
  });

  it('reports location services that are turned off during a run', async () => {
    const phone = new FakePhone(platform);
    const { faults } = await phone.startStream('location');

    phone.modules.Handset.readLocationState.mockResolvedValue(SERVICES_OFF);
    phone.emitDeviceEvent('geolocationError', { code: 2 });
    await phone.flushPromises();

    expect(faults).toEqual(['disabled']);
  });

  it('reports a permission that is withdrawn during a run', async () => {
    const phone = new FakePhone(platform);
    const { faults } = await phone.startStream('location');

    phone.deniedPermissions.add(LOCATION_PERMISSIONS[platform]);
    phone.emitDeviceEvent('geolocationError', { code: 1 });
    await phone.flushPromises();

    expect(faults).toEqual(['permission_needed']);
  });

  it('reports no fault while the receiver is searching', async () => {
    const phone = new FakePhone(platform);
    const { faults } = await phone.startStream('location');

    phone.emitDeviceEvent('geolocationError', { code: 2 });
    await phone.flushPromises();

    expect(faults).toEqual([]);
  });
});
