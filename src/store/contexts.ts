import { type Context, createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { SessionStore } from '../storage/SessionStore';
import type { Services } from '../types/services';
import type { Settings } from '../types/settings';
import type { Refusals } from './refusalStore';

export const ServicesContext = createContext<Services | null>(null);
export const SessionStoreContext = createContext<SessionStore | null>(null);
export const SettingsStoreContext = createContext<StoreApi<Settings> | null>(null);
export const RefusalStoreContext = createContext<StoreApi<Refusals> | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSettingsStore(): StoreApi<Settings> {
  return useRequiredContext(SettingsStoreContext, 'SettingsStoreContext');
}

export function useRefusalStore(): StoreApi<Refusals> {
  return useRequiredContext(RefusalStoreContext, 'RefusalStoreContext');
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), settings => settings[key]);
}
