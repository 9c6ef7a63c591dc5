import type { CallOutcome } from '../simulation/callOutcome';
import { DEFAULT_SIMULATION_SETTINGS, type SimulationSettings } from '../simulation/settings';

/** The query parameter of app.html that holds initial `PreviewSettings` as JSON. */
export const SETTINGS_QUERY_PARAMETER = 'simulation';

export interface PreviewSettings extends SimulationSettings {
  storageOpen: CallOutcome;
  /** The stored sessions come from a newer version of the app. */
  hasNewerSchema: boolean;
  storageRead: CallOutcome;
  storageWrite: CallOutcome;
  /** The outcome of writing to the exported file. */
  exportWrite: CallOutcome;
  isExportSlow: boolean;
  /** The outcome of `Permissions.openSystemSettings`. */
  systemSettingsOpen: CallOutcome;
  mapTiles: 'unavailable' | 'loading' | 'loaded';
  /** Reading `DeviceInfo.model` throws, which Home does while it renders. */
  hasRenderError: boolean;
}

export const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  ...DEFAULT_SIMULATION_SETTINGS,
  storageOpen: 'succeeds',
  hasNewerSchema: false,
  storageRead: 'succeeds',
  storageWrite: 'succeeds',
  exportWrite: 'succeeds',
  isExportSlow: false,
  systemSettingsOpen: 'succeeds',
  mapTiles: 'unavailable',
  hasRenderError: false,
};
