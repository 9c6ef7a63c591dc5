import { InMemoryCacheFiles } from '../../dev/simulation/InMemoryCacheFiles';
import { PERMISSION_IDS, type SimulationSettings } from '../../dev/simulation/settings';
import { SimulatedPhone } from '../../dev/simulation/SimulatedPhone';
import { VirtualClock } from '../../dev/simulation/VirtualClock';
import type { SessionStore } from '../../src/storage/SessionStore';
import { createSettingsStore } from '../../src/store/settingsStore';
import type { Settings } from '../../src/types/settings';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeTileMap } from '../fakes/FakeTileMap';
import { InMemorySessionStore } from '../fakes/InMemorySessionStore';
import { InMemorySettingsStorage } from '../fakes/InMemorySettingsStorage';
import { runAndSettle } from './interactions';

export interface TestDeviceOptions {
  /** By default a complete Android phone that has granted every permission. */
  simulation?: Partial<SimulationSettings>;
  /** The stored settings, besides the accepted notice. Null stores nothing: a fresh install. */
  settings?: Partial<Settings> | null;
  store?: SessionStore;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The app's `Services`, with the controls that a test needs. */
export function createTestDevice({
  simulation,
  settings,
  store = new InMemorySessionStore(),
}: TestDeviceOptions = {}) {
  const clock = new VirtualClock();
  const phone = new SimulatedPhone(clock, { grantedPermissionIds: PERMISSION_IDS, ...simulation });
  const lifecycle = new FakeLifecycle();
  const services = {
    sensorSource: phone.sensorSource,
    permissions: phone.permissions,
    deviceInfo: phone.deviceInfo,
    clock,
    lifecycle,
    openSessionStore: jest.fn(async () => store),
    settingsStorage: new InMemorySettingsStorage(),
    cacheFiles: new InMemoryCacheFiles(),
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    tileMap: new FakeTileMap(),
  };
  if (settings !== null) {
    createSettingsStore(services).setState({ disclaimerAccepted: true, ...settings });
  }

  return {
    ...services,
    phone,
    store,
    advanceTime: (durationMs: number) => runAndSettle(() => clock.advanceTime(durationMs)),
    setForeground: (isInForeground: boolean) =>
      runAndSettle(() => lifecycle.setForeground(isInForeground)),
  };
}
