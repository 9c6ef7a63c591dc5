import { NewerSchemaError, SCHEMA_VERSION } from '../../../src/storage/migrations';
import type { SessionStore } from '../../../src/storage/SessionStore';
import { openSqlSessionStore } from '../../../src/storage/SqlSessionStore';
import { applyCallOutcome } from '../../simulation/callOutcome';
import { openPersistentDatabase } from './persistentDatabase';
import type { PreviewSettingsStore } from './settingsStore';

/** The app's SQL store with injected faults. A write resolves once it would survive a reload. */
export async function openPreviewSessionStore(
  settings: PreviewSettingsStore,
): Promise<SessionStore> {
  await applyCallOutcome(settings, 'storageOpen');
  if (settings.getState().hasNewerSchema) {
    throw new NewerSchemaError(SCHEMA_VERSION + 1);
  }
  const { database, saveDatabase } = await openPersistentDatabase();
  const store = await openSqlSessionStore(database);

  async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
    await applyCallOutcome(settings, 'storageRead');
    return read();
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    await applyCallOutcome(settings, 'storageWrite');
    await write();
    await saveDatabase();
  }

  return {
    listSessions: () => runRead(() => store.listSessions()),
    readRecord: (...args) => runRead(() => store.readRecord(...args)),
    readSamples: (...args) => runRead(() => store.readSamples(...args)),
    readOverview: (...args) => runRead(() => store.readOverview(...args)),
    saveBatch: (...args) => runWrite(() => store.saveBatch(...args)),
    markInterruptedSessions: () => runWrite(() => store.markInterruptedSessions()),
    updateText: (...args) => runWrite(() => store.updateText(...args)),
    deleteSession: (...args) => runWrite(() => store.deleteSession(...args)),
    deleteAllSessions: () => runWrite(() => store.deleteAllSessions()),
  };
}
