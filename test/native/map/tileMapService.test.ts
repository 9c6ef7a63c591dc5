import { FakePhone, PLATFORMS } from '../support/FakePhone';

jest.mock('../../../src/native/map/TileMap', () => ({}));

const ONLINE_STATES = {
  android: { type: 'wifi', isConnected: true, isInternetReachable: true },
  ios: { type: 'wifi', isConnected: true },
};

async function observeAvailability(phone: FakePhone) {
  phone.reactNative.NativeModules.RNCNetInfo = {
    getCurrentState: async () => ONLINE_STATES[phone.platform],
    configure() {},
    addListener() {},
    removeListeners() {},
  };
  const reports: boolean[] = [];
  require('../../../src/native/map/tileMapService')
    .createTileMapService()
    .subscribeToAvailability((isAvailable: boolean) => reports.push(isAvailable));
  await phone.flushPromises();
  return reports;
}

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  it('reports a connected phone as available once', async () => {
    expect(await observeAvailability(new FakePhone(platform))).toEqual([true]);
  });

  it('is unavailable without a key or Play services', async () => {
    const phone = new FakePhone(platform);
    phone.modules.Handset.isMapSupported.mockReturnValue(false);

    expect(await observeAvailability(phone)).toEqual([false]);
  });

  it('makes no reachability request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

    await observeAvailability(new FakePhone(platform));

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

it.each([
  ['android', { type: 'none', isConnected: false, isInternetReachable: false }],
  ['android', { type: 'wifi', isConnected: true, isInternetReachable: false }],
  ['ios', { type: 'none', isConnected: false }],
] as const)('on %s becomes unavailable at %j', async (platform, state) => {
  const phone = new FakePhone(platform);
  const reports = await observeAvailability(phone);

  phone.emitDeviceEvent('netInfo.networkStatusDidChange', state);

  expect(reports).toEqual([true, false]);
});
