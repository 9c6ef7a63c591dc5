import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PermissionId, Services } from '../types/services';

/** Whether the latest request was refused. Android reports a refusal only in answer to a request. */
export type Refusals = Record<PermissionId, boolean>;

export function createRefusalStore({ settingsStorage }: Services): StoreApi<Refusals> {
  const defaults: Refusals = { location: false, phoneState: false, motion: false };
  return createStore(
    persist(() => defaults, {
      name: 'refusals',
      storage: createJSONStorage(() => settingsStorage),
    }),
  );
}
