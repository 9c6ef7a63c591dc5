import { EventEmitter } from 'node:events';
import { FakePhone, PLATFORMS } from './support/FakePhone';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-nitro-sqlite', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'ko' }, { languageCode: 'en' }],
}));

function loadServices(platform, deviceConstants = { brand: 'google', model: 'Pixel 7' }) {
  const { NativeModules, AppState } = new FakePhone(platform).reactNative;
  Object.assign(NativeModules, {
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: () => false,
      open: jest.fn(() => ({ success: false })),
    },
    RNDeviceInfo: {
      systemVersion: '16',
      appVersion: '1.0.0',
      addListener() {},
      removeListeners() {},
      ...deviceConstants,
    },
  });
  const appStateEmitter = new EventEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener = (name, listener) => appStateEmitter.on(name, listener);

  function setAppState(state) {
    AppState.currentState = state;
    appStateEmitter.emit('change', state);
  }

  const services = require('../../src/native/createNativeServices').createNativeServices();
  return { ...services, NativeModules, setAppState };
}

it.each([
  ['android', { brand: 'samsung', model: 'SM-S918B' }, 'Samsung SM-S918B'],
  ['android', { brand: 'motorola', model: 'motorola edge 40' }, 'motorola edge 40'],
  ['ios', { brand: 'Apple', model: 'iPhone', deviceId: 'iPhone19,2' }, 'iPhone (iPhone19,2)'],
])('on %s describes %j as %s', (platform, deviceConstants, model) => {
  expect(loadServices(platform, deviceConstants).deviceInfo).toEqual({
    model,
    platform,
    osVersion: '16',
    appVersion: '1.0.0',
    languageCodes: ['ko', 'en'],
  });
});

describe('settingsStorage', () => {
  it('reads a stored value', () => {
    const { settingsStorage } = loadServices('android');

    settingsStorage.setItem('language', 'ja');

    expect(settingsStorage.getItem('language')).toBe('ja');
  });

  it('reads a removed key as null', () => {
    const { settingsStorage } = loadServices('android');
    settingsStorage.setItem('language', 'ja');

    settingsStorage.removeItem('language');

    expect(settingsStorage.getItem('language')).toBeNull();
  });
});

describe('shareSheet', () => {
  it('shares a file URL with its MIME type', async () => {
    const { shareSheet, NativeModules } = loadServices('android');

    await shareSheet.shareFile('exports/a.xlsx', 'application/zip');

    expect(NativeModules.RNShare.open.mock.calls).toMatchObject([
      [{ url: 'file:///cache/exports/a.xlsx', type: 'application/zip' }],
    ]);
  });

  it.each(PLATFORMS)('resolves on %s when the user closes the sheet', async platform => {
    const { shareSheet } = loadServices(platform);

    await expect(shareSheet.shareFile('a.xlsx', 'application/zip')).resolves.toBeUndefined();
  });
});

describe('lifecycle', () => {
  it.each([
    ['ios', ['inactive', 'active'], []],
    ['ios', ['inactive', 'background', 'inactive', 'active'], [false, true]],
    ['android', ['background', 'active'], [false, true]],
  ])('on %s reports the states %j as %j', (platform, states, expected) => {
    const { lifecycle, setAppState } = loadServices(platform);
    const listener = jest.fn();
    lifecycle.subscribeToForeground(listener);

    states.forEach(setAppState);

    expect(listener.mock.calls.flat()).toEqual(expected);
  });

  it.each([
    [true, 'activate'],
    [false, 'deactivate'],
  ])('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
    const { lifecycle, NativeModules } = loadServices('android');

    lifecycle.setKeepAwake(isEnabled);

    expect(NativeModules.ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
  });
});
