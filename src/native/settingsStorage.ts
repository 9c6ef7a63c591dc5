import { createMMKV } from 'react-native-mmkv';
import type { SettingsStorage } from '../types/services';

export function createSettingsStorage(): SettingsStorage {
  const storage = createMMKV({ id: 'settings' });
  return {
    getItem: key => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: key => storage.remove(key),
  };
}
