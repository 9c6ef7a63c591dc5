import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import type { PlatformId } from '../../../src/types/sessions';
import type { SensorSource, StreamEvents, StreamFault, StreamId } from '../../../src/types/streams';
import { createNativeModules } from './nativeModules';

export const PLATFORMS: PlatformId[] = ['android', 'ios'];

const UPTIME_AT_START_MS = 86_400_000;
const COORDINATES = {
  latitude: 37.5665,
  longitude: 126.978,
  accuracy: 4,
  altitude: 38,
  altitudeAccuracy: 6,
  heading: 90,
  speed: 1.4,
};

/**
 * Loads src/native afresh over stand-in native modules. The JavaScript of react-native-sensors and
 * react-native-geolocation-service is the real, patched code.
 */
export class FakePhone {
  readonly clock = new VirtualClock();
  readonly runningStreamIds = new Set<string>();
  readonly modules = createNativeModules(this.runningStreamIds, () => this.getUptimeMs());
  readonly deniedPermissions = new Set<string>();
  readonly permissionLibrary = {
    checkMultiple: async (names: string[]) =>
      Object.fromEntries(
        names.map(name => [name, this.deniedPermissions.has(name) ? 'denied' : 'granted']),
      ),
    checkLocationAccuracy: jest.fn().mockResolvedValue('full'),
    requestMultiple: jest.fn(),
    requestLocationAccuracy: jest.fn().mockResolvedValue('full'),
  };
  readonly sensorSource: SensorSource;
  readonly reactNative;

  constructor(readonly platform: PlatformId) {
    jest.resetModules();
    jest.doMock('react-native-permissions', () => ({
      ...require('react-native-permissions/mock'),
      ...this.permissionLibrary,
    }));
    this.reactNative = require('react-native');
    this.reactNative.Platform.OS = platform;
    this.reactNative.Platform.select = options =>
      options[platform] ?? options.native ?? options.default;
    Object.assign(
      this.reactNative.NativeModules,
      this.modules,
      platform === 'ios' && { CellSignal: null, Satellites: null },
    );
    this.sensorSource = require('../../../src/native/sensorSource').createSensorSource(this.clock);
  }

  getUptimeMs(monotonicMs = this.clock.getMonotonicMs()) {
    return UPTIME_AT_START_MS + monotonicMs;
  }

  async readStatus(streamId: StreamId) {
    return (await this.sensorSource.getStreamInfo(streamId)).status;
  }

  observeStream<Id extends StreamId>(streamId: Id, rateHz = 1) {
    const events: StreamEvents[Id][] = [];
    const faults: StreamFault[] = [];
    const unsubscribe = this.sensorSource.subscribe(streamId, rateHz, {
      onEvent: event => events.push(event),
      onFault: fault => faults.push(fault),
    });
    return { events, faults, unsubscribe };
  }

  async startStream<Id extends StreamId>(streamId: Id, rateHz = 1) {
    const observation = this.observeStream(streamId, rateHz);
    await this.flushPromises();
    return observation;
  }

  flushPromises() {
    return this.clock.advanceTime(0);
  }

  emitDeviceEvent(eventName: string, payload: object) {
    this.reactNative.DeviceEventEmitter.emit(eventName, payload);
  }

  /** Both libraries stamp an event with the wall clock, and their patches add `uptimeMs`. */
  emitSample(eventName: string, values: object, measuredMs = this.clock.getMonotonicMs()) {
    const ageMs = this.clock.getMonotonicMs() - measuredMs;
    this.emitDeviceEvent(eventName, {
      timestamp: this.clock.getWallTimeMs() - ageMs,
      uptimeMs: this.getUptimeMs(measuredMs),
      ...values,
    });
  }

  emitFix({ coords = {}, ...fields } = {}, measuredMs?: number) {
    const position = { coords: { ...COORDINATES, ...coords }, ...fields };
    this.emitSample('geolocationDidChange', position, measuredMs);
  }

  emitAmbientChange(change: object, measuredMs?: number) {
    this.modules.AmbientSensors.onChange.emit({
      maximumRange: 65_535,
      uptimeMs: this.getUptimeMs(measuredMs),
      ...change,
    });
  }
}
