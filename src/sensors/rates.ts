import type { SensorId } from '../types/sensors';
import type { PlatformId, Requirement } from '../types/sessions';
import type { HardwareDetails, StreamId } from '../types/streams';
import { listRequiredStreamIds, SENSORS, usesGravityFilter } from './catalog';

const MIN_RATE_HZ = 1;
const MAX_RATE_HZ = 50;
export const RATE_OPTIONS_HZ: readonly number[] = [MIN_RATE_HZ, 5, 10, 25, MAX_RATE_HZ];

/** Grade A has no tolerance, and a healthy sensor delivers slightly less than it is asked for. */
const RATE_HEADROOM_FACTOR = 2;
const GRAVITY_FILTER_GYROSCOPE_HZ = 50;
const IOS_BAROMETER_HZ = 1;

export interface SensorRequest {
  sensorId: SensorId;
  rateHz: number;
}

export function selectRequestedRateHz(minRateHz: number): number {
  return RATE_OPTIONS_HZ.find(rateHz => rateHz >= RATE_HEADROOM_FACTOR * minRateHz) ?? MAX_RATE_HZ;
}

export function computeTargetRateHz(requirements: readonly Requirement[]): number {
  return Math.max(...requirements.map(({ minRateHz }) => selectRequestedRateHz(minRateHz)));
}

/** Returns each stream that `requests` use, with the highest rate that any of them needs. */
export function planStreamRates(requests: readonly SensorRequest[]): Map<StreamId, number> {
  const streamRates = new Map<StreamId, number>();

  function raiseRate(streamId: StreamId, rateHz: number): void {
    streamRates.set(streamId, Math.max(rateHz, streamRates.get(streamId) ?? 0));
  }

  for (const { sensorId, rateHz } of requests) {
    listRequiredStreamIds(sensorId).forEach(streamId => raiseRate(streamId, rateHz));
    if (usesGravityFilter(sensorId)) {
      raiseRate('gyroscope', GRAVITY_FILTER_GYROSCOPE_HZ);
    }
  }
  return streamRates;
}

/** Returns the highest of `RATE_OPTIONS_HZ` that the sensor allows on this phone. */
export function computeRateLimitHz(
  sensorId: SensorId,
  platform: PlatformId,
  hardware: HardwareDetails | null,
): number {
  const { maxRateHz, primaryStreamId } = SENSORS[sensorId];
  if (platform === 'ios' && primaryStreamId === 'barometer') {
    return IOS_BAROMETER_HZ;
  }
  const limitHz = Math.min(maxRateHz, hardware?.maxRateHz ?? Infinity);
  return Math.max(MIN_RATE_HZ, ...RATE_OPTIONS_HZ.filter(rateHz => rateHz <= limitHz));
}
