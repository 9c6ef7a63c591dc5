import type { StreamId, Unsubscribe } from '../../src/types/streams';
import type { PreviewSettings } from './previewSettings';

/** `window.simulation` on app.html. The panel and the browser automation both use it. */
export interface SimulationHandle {
  getSettings(): PreviewSettings;
  /** Applies at once and survives a reload. */
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Fires every timer of the next `durationMs` in order, then continues in real time. */
  advanceTime(durationMs: number): Promise<void>;
  isInForeground(): boolean;
  setForeground(isInForeground: boolean): void;
  listActiveStreamIds(): StreamId[];
  /** Calls `listener` when the settings or the foreground state change. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Reloads the page, which is a force quit and a new launch. */
  restartApp(): void;
  /** Deletes the sessions and the app's own settings, then restarts the app. */
  clearAppData(): Promise<void>;
}

declare global {
  interface Window {
    simulation: SimulationHandle;
  }
}
