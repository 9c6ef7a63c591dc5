import type { Availability, StreamFault, StreamId } from '../../src/types/streams';
import type { Delivery } from './DeliverySchedule';
import { HEALTHY_DELIVERY, PROFILES } from './profiles';
import type { SimulationSettings } from './settings';

function isServiceOff(streamId: StreamId, settings: SimulationSettings): boolean {
  if (streamId === 'location' || streamId === 'satellites') {
    return settings.isLocationOff;
  }
  return streamId === 'cellular' && settings.isAirplaneModeOn;
}

export function getStreamStatus(streamId: StreamId, settings: SimulationSettings): Availability {
  const { absentStreams, permissionIds } = PROFILES[settings.profile];
  const permissionId = permissionIds[streamId];
  if (permissionId && !settings.grantedPermissionIds.includes(permissionId)) {
    return 'permission_needed';
  }
  return absentStreams[streamId] ?? (isServiceOff(streamId, settings) ? 'disabled' : 'available');
}

export function findStreamFault(
  streamId: StreamId,
  settings: SimulationSettings,
): StreamFault | null {
  const status = getStreamStatus(streamId, settings);
  if (status === 'permission_needed' || status === 'disabled') {
    return status;
  }
  if (status !== 'available' || settings.failingStreamIds.includes(streamId)) {
    return 'failed';
  }
  return streamId === 'magnetometer' && settings.isCompassUncalibrated ? 'uncalibrated' : null;
}

export function isStreamSilent(streamId: StreamId, settings: SimulationSettings): boolean {
  return (
    settings.silentStreamIds.includes(streamId) || (streamId === 'location' && settings.hasNoGpsFix)
  );
}

export function getStreamDelivery(streamId: StreamId, settings: SimulationSettings): Delivery {
  return {
    ...HEALTHY_DELIVERY,
    ...PROFILES[settings.profile].deliveries[streamId],
    ...settings.deliveryOverrides[streamId],
  };
}
