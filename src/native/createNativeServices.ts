import { systemClock } from '../sensors/clock';
import type { Services } from '../types/services';
import { cacheFiles } from './cacheFiles';
import { readDeviceInfo } from './deviceInfo';
import { lifecycle } from './lifecycle';
import { createTileMapService } from './map/tileMapService';
import { permissions } from './permissions';
import { createSensorSource } from './sensorSource';
import { openSessionStore } from './sessionStore';
import { createSettingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';

export function createNativeServices(): Services {
  return {
    sensorSource: createSensorSource(systemClock),
    permissions,
    openSessionStore,
    settingsStorage: createSettingsStorage(),
    clock: systemClock,
    cacheFiles,
    shareSheet,
    deviceInfo: readDeviceInfo(),
    lifecycle,
    tileMap: createTileMapService(),
  };
}
