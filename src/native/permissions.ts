import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { PermissionId, Permissions } from '../types/services';
import type { Availability } from '../types/streams';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'GradeLocation';

function listSystemPermissions(permissionId: PermissionId): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const systemPermissions: Record<PermissionId, Permission[]> =
    Platform.OS === 'ios'
      ? { location: [IOS.LOCATION_WHEN_IN_USE], phoneState: [], motion: [IOS.MOTION] }
      : {
          // Android 12 ignores a request for fine location alone.
          location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
          phoneState: [ANDROID.READ_PHONE_STATE],
          motion: [],
        };
  return systemPermissions[permissionId];
}

async function readAccess(permissionId: PermissionId): Promise<'none' | 'reduced' | 'full'> {
  const statuses = await checkMultiple(listSystemPermissions(permissionId));
  if (Object.values(statuses).some(status => status !== RESULTS.GRANTED)) {
    return 'none';
  }
  return Platform.OS === 'ios' && permissionId === 'location' ? checkLocationAccuracy() : 'full';
}

export async function readPermissionStatus(permissionId: PermissionId): Promise<Availability> {
  return (await readAccess(permissionId)) === 'full' ? 'available' : 'permission_needed';
}

export const permissions: Permissions = {
  async requestPermission(permissionId) {
    await requestMultiple(listSystemPermissions(permissionId));
    if ((await readAccess(permissionId)) === 'reduced') {
      // iOS rejects when it declines to show the prompt, which has the effect of a refusal.
      await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }).catch(() => {});
    }
  },
  openSystemSettings: () => openSettings(),
};
