import { EventEmitter } from 'node:events';

type Listener = (payload: unknown) => void;

/** The `EventEmitter` property of a TurboModule, with `emit` for the native side. */
function createModuleEvent() {
  const emitter = new EventEmitter();
  const addListener = (listener: Listener) => {
    emitter.on('event', listener);
    return { remove: () => emitter.off('event', listener) };
  };
  return Object.assign(addListener, {
    emit: (payload?: object) => emitter.emit('event', payload),
  });
}

/** Stand-ins for the native side. `runningStreamIds` holds the hardware that is switched on. */
export function createNativeModules(runningStreamIds: Set<string>, getUptimeMs: () => number) {
  const eventMethods = { addListener() {}, removeListeners() {} };

  function createLibrarySensor(streamId: string) {
    return {
      ...eventMethods,
      // The iOS module also rejects while its sensor is active.
      isAvailable: jest.fn(async () => {
        if (runningStreamIds.has(streamId)) {
          throw new Error(`${streamId} is not active`);
        }
      }),
      setUpdateInterval: jest.fn(),
      startUpdates: jest.fn(() => runningStreamIds.add(streamId)),
      stopUpdates: () => runningStreamIds.delete(streamId),
    };
  }

  return {
    RNSensorsAccelerometer: createLibrarySensor('accelerometer'),
    RNSensorsGyroscope: createLibrarySensor('gyroscope'),
    RNSensorsMagnetometer: createLibrarySensor('magnetometer'),
    RNSensorsBarometer: createLibrarySensor('barometer'),
    RNFusedLocation: {
      ...eventMethods,
      startObserving: jest.fn(() => runningStreamIds.add('location')),
      stopObserving: () => runningStreamIds.delete('location'),
    },
    Handset: {
      getUptimeMs,
      readSensorHardware: jest.fn().mockResolvedValue(null),
      readLocationState: jest.fn().mockResolvedValue({ hasReceiver: true, isEnabled: true }),
      isMapSupported: jest.fn(() => true),
    },
    AmbientSensors: {
      hasSensor: jest.fn().mockResolvedValue(true),
      startUpdates: jest.fn(async (streamId: string) => runningStreamIds.add(streamId)),
      stopUpdates: (streamId: string) => runningStreamIds.delete(streamId),
      onChange: createModuleEvent(),
    },
    Satellites: {
      startUpdates: jest.fn(async () => runningStreamIds.add('satellites')),
      stopUpdates: () => runningStreamIds.delete('satellites'),
      onStatus: createModuleEvent(),
      onDisabled: createModuleEvent(),
    },
    CellSignal: { readCellState: jest.fn().mockResolvedValue(createCellState()) },
  };
}

export function createCellState(overrides = {}) {
  return {
    hasTelephony: true,
    isSimReady: true,
    isAirplaneMode: false,
    signals: [{ technology: 'lte', dbm: -90 }],
    ...overrides,
  };
}
