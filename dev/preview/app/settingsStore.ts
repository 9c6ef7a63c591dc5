import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  DEFAULT_PREVIEW_SETTINGS,
  type PreviewSettings,
  SETTINGS_QUERY_PARAMETER,
} from '../previewSettings';

export type PreviewSettingsStore = StoreApi<PreviewSettings>;

/** The URL's settings override those in localStorage, which override the defaults. */
export function createPreviewSettingsStore(): PreviewSettingsStore {
  const store = createStore(persist(() => DEFAULT_PREVIEW_SETTINGS, { name: 'simulation' }));
  const url = new URL(location.href);
  store.setState(JSON.parse(url.searchParams.get(SETTINGS_QUERY_PARAMETER) ?? '{}'));
  // Left in the URL, the parameter would undo later changes at each reload.
  url.searchParams.delete(SETTINGS_QUERY_PARAMETER);
  history.replaceState(null, '', url);
  return store;
}
