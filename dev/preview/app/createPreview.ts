import { systemClock } from '../../../src/sensors/clock';
import type { DeviceInfo, Services } from '../../../src/types/services';
import { applyCallOutcome } from '../../simulation/callOutcome';
import { FastForwardClock } from '../../simulation/FastForwardClock';
import { ScriptedSensorSource } from '../../simulation/ScriptedSensorSource';
import { SimulatedPermissions } from '../../simulation/SimulatedPermissions';
import { describeDevice } from '../../simulation/SimulatedPhone';
import type { SimulationHandle } from '../SimulationHandle';
import { createExportServices } from './exportServices';
import { deletePersistentDatabase } from './persistentDatabase';
import { PreviewLifecycle } from './PreviewLifecycle';
import { openPreviewSessionStore } from './sessionStore';
import { clearSettingsStorage, localSettingsStorage } from './settingsStorage';
import { createPreviewSettingsStore, type PreviewSettingsStore } from './settingsStore';
import { createTileMapService } from './tileMap';

function createDeviceInfo(settings: PreviewSettingsStore): DeviceInfo {
  const deviceInfo = describeDevice(settings.getState());
  return {
    ...deviceInfo,
    get model() {
      if (settings.getState().hasRenderError) {
        throw new Error('Simulated failure: hasRenderError is true');
      }
      return deviceInfo.model;
    },
  };
}

/** Creates the browser's stand-ins for the phone, and the handle that controls them. */
export function createPreview(): { services: Services; simulation: SimulationHandle } {
  const settings = createPreviewSettingsStore();
  const clock = new FastForwardClock(systemClock);
  const lifecycle = new PreviewLifecycle();
  const sensorSource = new ScriptedSensorSource(clock, settings);
  const permissions = new SimulatedPermissions(settings);

  const services: Services = {
    clock,
    lifecycle,
    sensorSource,
    permissions: {
      requestPermission: permissionId => permissions.requestPermission(permissionId),
      async openSystemSettings() {
        await applyCallOutcome(settings, 'systemSettingsOpen');
        lifecycle.setForeground(false);
      },
    },
    openSessionStore: () => openPreviewSessionStore(settings),
    settingsStorage: localSettingsStorage,
    deviceInfo: createDeviceInfo(settings),
    tileMap: createTileMapService(settings),
    ...createExportServices(clock, settings),
  };

  const simulation: SimulationHandle = {
    getSettings: settings.getState,
    updateSettings: changes => settings.setState(changes),
    advanceTime: durationMs => clock.advanceTime(durationMs),
    isInForeground: () => lifecycle.isInForeground(),
    setForeground: isInForeground => lifecycle.setForeground(isInForeground),
    listActiveStreamIds: () => sensorSource.listActiveStreamIds(),
    subscribeToChanges(listener) {
      const unsubscribeFunctions = [
        settings.subscribe(listener),
        lifecycle.subscribeToForeground(listener),
      ];
      return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
    restartApp: () => location.reload(),
    async clearAppData() {
      await deletePersistentDatabase();
      clearSettingsStorage();
      location.reload();
    },
  };

  return { services, simulation };
}
