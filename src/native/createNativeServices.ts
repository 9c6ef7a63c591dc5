import { systemClock } from '../sensors/clock';
import type { Services } from '../types/services';
import { cacheFiles } from './cacheFiles';
import { createPhoneClock } from './clock';
import { readDeviceInfo } from './deviceInfo';
import { lifecycle } from './lifecycle';
import { createTileMapService } from './map/tileMapService';
import { permissions } from './permissions';
import { createSensorSource } from './sensorSource';
import { openSessionStore } from './sessionStore';
import { createSettingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';

export function createNativeServices(): Services {
  const clock = createPhoneClock(systemClock, lifecycle);
  return {
    sensorSource: createSensorSource(clock),
    permissions,
    openSessionStore,
    settingsStorage: createSettingsStorage(),
    clock,
    cacheFiles,
    shareSheet,
    deviceInfo: readDeviceInfo(),
    lifecycle,
    tileMap: createTileMapService(),
  };
}
