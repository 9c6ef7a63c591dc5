import { createStore, type StoreApi } from 'zustand/vanilla';
import packageJson from '../../package.json';
import type { Clock, DeviceInfo, PermissionId } from '../../src/types/services';
import type { StreamId } from '../../src/types/streams';
import { PROFILES } from './profiles';
import { ScriptedSensorSource } from './ScriptedSensorSource';
import { DEFAULT_SIMULATION_SETTINGS, type SimulationSettings } from './settings';
import { SimulatedPermissions } from './SimulatedPermissions';

export function describeDevice({ profile, languageCodes }: SimulationSettings): DeviceInfo {
  return { ...PROFILES[profile].device, appVersion: packageJson.version, languageCodes };
}

/** The sensors, permissions and identity of a phone, driven by `clock`. */
export class SimulatedPhone {
  readonly settings: StoreApi<SimulationSettings>;
  readonly sensorSource: ScriptedSensorSource;
  readonly permissions: SimulatedPermissions;

  constructor(clock: Clock, settings: Partial<SimulationSettings> = {}) {
    this.settings = createStore(() => ({ ...DEFAULT_SIMULATION_SETTINGS, ...settings }));
    this.sensorSource = new ScriptedSensorSource(clock, this.settings);
    this.permissions = new SimulatedPermissions(this.settings);
  }

  get deviceInfo(): DeviceInfo {
    return describeDevice(this.settings.getState());
  }

  get requestedPermissionIds(): readonly PermissionId[] {
    return this.permissions.requestedPermissionIds;
  }

  /** Also applies to open subscriptions. */
  updateSettings(changes: Partial<SimulationSettings>): void {
    this.settings.setState(changes);
  }

  listActiveStreamIds(): StreamId[] {
    return this.sensorSource.listActiveStreamIds();
  }
}
