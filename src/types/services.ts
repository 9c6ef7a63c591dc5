import type { SessionStore } from '../storage/SessionStore';
import type { TileMapService } from './map';
import type { PlatformId } from './sessions';
import type { SensorSource, Unsubscribe } from './streams';

export type CancelTimer = () => void;

export interface Clock {
  /** Never decreases and ignores changes to the date. All measured time comes from here. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch, only for the dates that are shown. */
  getWallTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export type PermissionId = 'location' | 'phoneState' | 'motion';

export interface Permissions {
  /** Resolves when the user has answered. `SensorSource.getStreamInfo` reports the outcome. */
  requestPermission(permissionId: PermissionId): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SettingsStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Files in the app's cache directory. Each `path` is relative to it, with forward slashes. */
export interface CacheFiles {
  /** Creates an empty file and its parent directories, replacing any file at `path`. */
  createFile(path: string): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a directory with its contents. A `path` that does not exist is no error. */
  removePath(path: string): Promise<void>;
}

export interface ShareSheet {
  /** `path` is a `CacheFiles` path. Also resolves when the user closes the sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface DeviceInfo {
  model: string;
  platform: PlatformId;
  /** The version number alone: "15", "18.2". */
  osVersion: string;
  appVersion: string;
  /** ISO 639-1 codes of the system's languages, most preferred first. */
  languageCodes: readonly string[];
}

export interface Lifecycle {
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  setKeepAwake(isEnabled: boolean): void;
}

/** Everything that the app needs from the phone. An entry point hands an implementation to App. */
export interface Services {
  sensorSource: SensorSource;
  permissions: Permissions;
  /** May be called again after it rejects. */
  openSessionStore(): Promise<SessionStore>;
  settingsStorage: SettingsStorage;
  clock: Clock;
  cacheFiles: CacheFiles;
  shareSheet: ShareSheet;
  deviceInfo: DeviceInfo;
  lifecycle: Lifecycle;
  tileMap: TileMapService;
}
