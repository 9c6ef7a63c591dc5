import type { SensorDef, SensorGroup, SensorId } from '../types/sensors';
import type { StreamId } from '../types/streams';

const LOCATION = { group: 'location', primaryStreamId: 'location', maxRateHz: 1 } as const;
const CELLULAR = {
  group: 'cellular',
  primaryStreamId: 'cellular',
  display: 'bars',
  maxRateHz: 1,
} as const;
const MOTION = {
  group: 'motion',
  channels: ['x', 'y', 'z'],
  display: 'xyz',
  maxRateHz: 50,
} as const;
const ACCELERATION = { ...MOTION, primaryStreamId: 'accelerometer', unit: 'm/s²' } as const;
const ATTITUDE = { group: 'attitude', maxRateHz: 50 } as const;
const ENVIRONMENT = { group: 'environment', display: 'numeric', maxRateHz: 10 } as const;

export const SENSORS: { readonly [Id in SensorId]: SensorDef & { id: Id } } = {
  latLon: {
    ...LOCATION,
    id: 'latLon',
    channels: ['latitude', 'longitude'],
    unit: '°',
    display: 'map',
    hasAccuracy: true,
  },
  altitude: {
    ...LOCATION,
    id: 'altitude',
    channels: ['altitude'],
    unit: 'm',
    display: 'numeric',
    hasAccuracy: true,
  },
  accuracy: {
    ...LOCATION,
    id: 'accuracy',
    channels: ['accuracy'],
    unit: 'm',
    display: 'numeric',
    hasAccuracy: true,
  },
  speed: { ...LOCATION, id: 'speed', channels: ['speed'], unit: 'm/s', display: 'numeric' },
  satellites: {
    ...LOCATION,
    id: 'satellites',
    primaryStreamId: 'satellites',
    channels: ['usedCount', 'trackedCount'],
    unit: '',
    display: 'numeric',
  },
  dbm: { ...CELLULAR, id: 'dbm', channels: ['dbm'], unit: 'dBm' },
  bars: { ...CELLULAR, id: 'bars', channels: ['bars'], unit: '', isDerived: true },
  accel: { ...ACCELERATION, id: 'accel' },
  linearAccel: { ...ACCELERATION, id: 'linearAccel', isDerived: true },
  gravity: { ...ACCELERATION, id: 'gravity', isDerived: true },
  gyro: { ...MOTION, id: 'gyro', primaryStreamId: 'gyroscope', unit: 'rad/s' },
  heading: {
    ...ATTITUDE,
    id: 'heading',
    primaryStreamId: 'magnetometer',
    channels: ['heading'],
    unit: '°',
    display: 'compass',
    isDerived: true,
  },
  pitchRoll: {
    ...ATTITUDE,
    id: 'pitchRoll',
    primaryStreamId: 'accelerometer',
    channels: ['pitch', 'roll'],
    unit: '°',
    display: 'level',
    isDerived: true,
  },
  magnetometer: {
    ...ATTITUDE,
    id: 'magnetometer',
    primaryStreamId: 'magnetometer',
    channels: ['x', 'y', 'z'],
    unit: 'µT',
    display: 'xyz',
  },
  pressure: {
    ...ENVIRONMENT,
    id: 'pressure',
    primaryStreamId: 'barometer',
    channels: ['pressure'],
    unit: 'hPa',
  },
  relAltitude: {
    ...ENVIRONMENT,
    id: 'relAltitude',
    primaryStreamId: 'barometer',
    channels: ['relAltitude'],
    unit: 'm',
    isDerived: true,
  },
  light: {
    ...ENVIRONMENT,
    id: 'light',
    primaryStreamId: 'light',
    channels: ['illuminance'],
    unit: 'lx',
  },
  proximity: {
    ...ENVIRONMENT,
    id: 'proximity',
    primaryStreamId: 'proximity',
    channels: ['isNear'],
    unit: '',
  },
};

export const SENSOR_IDS: readonly SensorId[] = Object.values(SENSORS).map(sensor => sensor.id);

export const SENSOR_GROUPS: readonly SensorGroup[] = [
  'location',
  'cellular',
  'motion',
  'attitude',
  'environment',
];

const POLLED_STREAM_IDS: readonly StreamId[] = ['light', 'proximity', 'cellular'];
const MOTION_STREAM_IDS: readonly StreamId[] = ['accelerometer', 'gyroscope', 'magnetometer'];
const GRAVITY_SENSOR_IDS: readonly SensorId[] = ['linearAccel', 'gravity', 'heading', 'pitchRoll'];

/** A polled sensor reports only on change, so its rate is the rate at which it is read. */
export function isPolledSensor(sensorId: SensorId): boolean {
  return POLLED_STREAM_IDS.includes(SENSORS[sensorId].primaryStreamId);
}

/** A working motion sensor always has noise, so its values change even at rest. */
export function isMotionSensor(sensorId: SensorId): boolean {
  return MOTION_STREAM_IDS.includes(SENSORS[sensorId].primaryStreamId);
}

export function usesGravityFilter(sensorId: SensorId): boolean {
  return GRAVITY_SENSOR_IDS.includes(sensorId);
}

/** The streams without which the sensor yields nothing. The gravity filter's gyroscope is optional. */
export function listRequiredStreamIds(sensorId: SensorId): StreamId[] {
  const { primaryStreamId } = SENSORS[sensorId];
  return sensorId === 'heading' ? [primaryStreamId, 'accelerometer'] : [primaryStreamId];
}
