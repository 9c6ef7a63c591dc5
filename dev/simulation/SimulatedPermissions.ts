import type { StoreApi } from 'zustand/vanilla';
import type { PermissionId, Permissions } from '../../src/types/services';
import type { SimulationSettings } from './settings';

/** Answers each request with the `permissionAnswer` setting, and records the calls. */
export class SimulatedPermissions implements Permissions {
  /** One entry for each request, in order. */
  readonly requestedPermissionIds: PermissionId[] = [];
  openSystemSettingsCount = 0;

  constructor(private readonly settings: StoreApi<SimulationSettings>) {}

  async requestPermission(permissionId: PermissionId): Promise<void> {
    this.requestedPermissionIds.push(permissionId);
    const { permissionAnswer, grantedPermissionIds } = this.settings.getState();
    if (permissionAnswer === 'allow' && !grantedPermissionIds.includes(permissionId)) {
      this.settings.setState({ grantedPermissionIds: [...grantedPermissionIds, permissionId] });
    }
  }

  async openSystemSettings(): Promise<void> {
    this.openSystemSettingsCount += 1;
  }
}
