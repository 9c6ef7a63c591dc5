import type { SettingsStorage } from '../../../src/types/services';

/** Separates the app's entries from the simulation's. */
const KEY_PREFIX = 'app.';

/** Mirrors the app's stored language to the page, whose line breaking depends on it. */
function updatePageLanguage(storedValue: string | null): void {
  const language = storedValue?.match(/"language":"(\w+)"/)?.[1];
  if (language) {
    document.documentElement.lang = language;
  }
}

export const localSettingsStorage: SettingsStorage = {
  getItem(key) {
    const value = localStorage.getItem(KEY_PREFIX + key);
    updatePageLanguage(value);
    return value;
  },
  setItem(key, value) {
    localStorage.setItem(KEY_PREFIX + key, value);
    updatePageLanguage(value);
  },
  removeItem: key => localStorage.removeItem(KEY_PREFIX + key),
};

export function clearSettingsStorage(): void {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
}
