import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { selectLanguage } from '../i18n/locale';
import type { Services } from '../types/services';
import type { Settings } from '../types/settings';

export function createSettingsStore({ deviceInfo, settingsStorage }: Services): StoreApi<Settings> {
  const defaults: Settings = {
    language: selectLanguage(deviceInfo.languageCodes),
    disclaimerAccepted: false,
    speedUnit: 'ms',
    themeMode: 'system',
  };
  return createStore(
    persist(() => defaults, {
      name: 'settings',
      storage: createJSONStorage(() => settingsStorage),
    }),
  );
}
