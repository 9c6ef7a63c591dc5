import { createContext, useContext, useSyncExternalStore } from 'react';
import type { PreviewSettings } from '../previewSettings';
import type { SimulationHandle } from '../SimulationHandle';

export const SimulationContext = createContext<SimulationHandle | undefined>(undefined);

export function useSimulation(): SimulationHandle {
  const simulation = useContext(SimulationContext);
  if (!simulation) {
    throw new Error('SimulationContext has no value: the app frame has not loaded');
  }
  return simulation;
}

function usePreviewSettings(): PreviewSettings {
  const simulation = useSimulation();
  return useSyncExternalStore(simulation.subscribeToChanges, simulation.getSettings);
}

export function useIsInForeground(): boolean {
  const simulation = useSimulation();
  return useSyncExternalStore(simulation.subscribeToChanges, simulation.isInForeground);
}

/** The app reads these settings when it launches. */
const LAUNCH_SETTING_KEYS: readonly (keyof PreviewSettings)[] = [
  'profile',
  'storageOpen',
  'hasNewerSchema',
  'hasRenderError',
];

export function useSetting<Key extends keyof PreviewSettings>(key: Key) {
  const simulation = useSimulation();

  function updateValue(value: PreviewSettings[Key]): void {
    simulation.updateSettings({ [key]: value });
    // Clearing a launch fault does not restart, so that the app's own Retry can be tried.
    const isFaultCleared = value === 'succeeds' || value === false;
    if (LAUNCH_SETTING_KEYS.includes(key) && !isFaultCleared) {
      simulation.restartApp();
    }
  }

  return { value: usePreviewSettings()[key], onChange: updateValue };
}
