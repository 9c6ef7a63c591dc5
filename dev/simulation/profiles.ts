import type { DeviceInfo, PermissionId } from '../../src/types/services';
import type { HardwareDetails, StreamId } from '../../src/types/streams';
import type { Delivery } from './DeliverySchedule';

export type ProfileId = 'complete_android' | 'budget_android' | 'iphone';

type ByStream<Value> = Partial<Record<StreamId, Value>>;

interface PhoneProfile {
  device: Pick<DeviceInfo, 'model' | 'platform' | 'osVersion'>;
  absentStreams: ByStream<'missing' | 'not_exposed'>;
  permissionIds: ByStream<PermissionId>;
  hardware: ByStream<HardwareDetails>;
  /** Differences from `HEALTHY_DELIVERY`. */
  deliveries: ByStream<Partial<Delivery>>;
  /** Multiplies the noise of a good sensor. */
  noiseFactor: number;
  horizontalAccuracyM: number;
  meanDbm: number;
  usedSatelliteCount: number;
}

export const HEALTHY_DELIVERY: Delivery = {
  rateRatio: 1,
  maxRateHz: Infinity,
  jitterRatio: 0,
  firstEventDelayMs: 20,
  gap: null,
};

const MOTION_DELIVERY = { rateRatio: 0.992, jitterRatio: 0.12 };
const GPS_DELIVERY = { maxRateHz: 1, jitterRatio: 0.02, firstEventDelayMs: 900 };
const HEALTHY_DELIVERIES = {
  accelerometer: MOTION_DELIVERY,
  gyroscope: MOTION_DELIVERY,
  magnetometer: MOTION_DELIVERY,
  barometer: { jitterRatio: 0.04 },
  location: GPS_DELIVERY,
  satellites: GPS_DELIVERY,
};
const ANDROID_PERMISSION_IDS: ByStream<PermissionId> = {
  location: 'location',
  satellites: 'location',
  cellular: 'phoneState',
};
const BUDGET_ACCELEROMETER_MAX_HZ = 40;

function describeChip(
  name: string,
  range: number,
  resolution: number,
  unit: string,
  maxRateHz: number | null,
): HardwareDetails {
  return { name, vendor: 'Simulated Devices', range, resolution, unit, maxRateHz };
}

export const PROFILES: Record<ProfileId, PhoneProfile> = {
  complete_android: {
    device: { model: 'Simulated Android', platform: 'android', osVersion: '15' },
    absentStreams: {},
    permissionIds: ANDROID_PERMISSION_IDS,
    hardware: {
      accelerometer: describeChip('SD600 Accelerometer', 78.45, 0.0024, 'm/s²', 400),
      gyroscope: describeChip('SD600 Gyroscope', 34.91, 0.0011, 'rad/s', 400),
      magnetometer: describeChip('SD310 Magnetometer', 4912, 0.15, 'µT', 100),
      barometer: describeChip('SD280 Barometer', 1100, 0.01, 'hPa', 25),
      light: describeChip('SD120 Light', 65535, 1, 'lx', null),
      proximity: describeChip('SD120 Proximity', 5, 5, 'cm', null),
    },
    deliveries: HEALTHY_DELIVERIES,
    noiseFactor: 1,
    horizontalAccuracyM: 4.2,
    meanDbm: -88,
    usedSatelliteCount: 17,
  },
  budget_android: {
    device: { model: 'Simulated Budget', platform: 'android', osVersion: '12' },
    absentStreams: { gyroscope: 'missing', barometer: 'missing' },
    permissionIds: ANDROID_PERMISSION_IDS,
    hardware: {
      accelerometer: describeChip(
        'SD20 Accelerometer',
        39.23,
        0.0192,
        'm/s²',
        BUDGET_ACCELEROMETER_MAX_HZ,
      ),
      magnetometer: describeChip('SD30 Magnetometer', 1200, 0.6, 'µT', 50),
      light: describeChip('SD10 Light', 10240, 1, 'lx', null),
      proximity: describeChip('SD10 Proximity', 1, 1, 'cm', null),
    },
    deliveries: {
      accelerometer: {
        rateRatio: 1.6,
        maxRateHz: BUDGET_ACCELEROMETER_MAX_HZ,
        jitterRatio: 0.45,
        gap: { periodMs: 5000, durationMs: 350 },
      },
      magnetometer: { rateRatio: 0.36, jitterRatio: 0.45 },
      location: {
        ...GPS_DELIVERY,
        firstEventDelayMs: 2900,
        gap: { periodMs: 40_000, durationMs: 3000 },
      },
      satellites: GPS_DELIVERY,
    },
    noiseFactor: 5,
    horizontalAccuracyM: 26,
    meanDbm: -107,
    usedSatelliteCount: 6,
  },
  iphone: {
    device: { model: 'Simulated iPhone', platform: 'ios', osVersion: '18.2' },
    absentStreams: { light: 'not_exposed', cellular: 'not_exposed', satellites: 'not_exposed' },
    permissionIds: { location: 'location', barometer: 'motion' },
    hardware: {},
    deliveries: { ...HEALTHY_DELIVERIES, barometer: { maxRateHz: 1, jitterRatio: 0.04 } },
    noiseFactor: 0.8,
    horizontalAccuracyM: 4.8,
    meanDbm: -88,
    usedSatelliteCount: 17,
  },
};
