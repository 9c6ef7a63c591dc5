import type { SensorId } from '../types/sensors';
import type { PermissionId } from '../types/services';
import type { SensorSource, StreamId, StreamInfo } from '../types/streams';
import { listRequiredStreamIds, SENSORS } from './catalog';

export const STREAM_IDS: readonly StreamId[] = [
  'accelerometer',
  'gyroscope',
  'magnetometer',
  'barometer',
  'location',
  'satellites',
  'cellular',
  'light',
  'proximity',
];

const STREAM_PERMISSIONS: Partial<Record<StreamId, PermissionId>> = {
  location: 'location',
  satellites: 'location',
  cellular: 'phoneState',
  barometer: 'motion',
};

export type StreamInfos = Record<StreamId, StreamInfo>;

export async function readStreamInfos(source: SensorSource): Promise<StreamInfos> {
  const entries = await Promise.all(
    STREAM_IDS.map(async streamId => [streamId, await source.getStreamInfo(streamId)]),
  );
  return Object.fromEntries(entries);
}

/** A sensor has the status of its first unavailable stream and the hardware of its primary one. */
export function getSensorInfo(sensorId: SensorId, streamInfos: StreamInfos): StreamInfo {
  const statuses = listRequiredStreamIds(sensorId).map(streamId => streamInfos[streamId].status);
  return {
    status: statuses.find(status => status !== 'available') ?? 'available',
    hardware: streamInfos[SENSORS[sensorId].primaryStreamId].hardware,
  };
}

export function findPermissionId(sensorId: SensorId): PermissionId | undefined {
  return STREAM_PERMISSIONS[SENSORS[sensorId].primaryStreamId];
}

export function listNeededPermissionIds(
  sensorIds: readonly SensorId[],
  streamInfos: StreamInfos,
): PermissionId[] {
  const permissionIds = sensorIds
    .filter(sensorId => getSensorInfo(sensorId, streamInfos).status === 'permission_needed')
    .flatMap(sensorId => findPermissionId(sensorId) ?? []);
  return [...new Set(permissionIds)];
}
